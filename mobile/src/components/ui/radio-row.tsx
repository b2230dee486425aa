import { Icon } from './icon';
import { ToggleRow, type ToggleRowProps } from './toggle-row';

export function RadioRow(props: ToggleRowProps) {
  const indicator = props.isChecked && <Icon name="check" color="accent" />;
  return <ToggleRow role="radio" indicator={indicator} {...props} />;
}
