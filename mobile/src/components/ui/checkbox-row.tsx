import { Checkbox } from './checkbox';
import { ToggleRow, type ToggleRowProps } from './toggle-row';

export function CheckboxRow(props: ToggleRowProps) {
  const indicator = <Checkbox isChecked={props.isChecked} isDisabled={props.isDisabled} />;
  return <ToggleRow role="checkbox" indicator={indicator} {...props} />;
}
