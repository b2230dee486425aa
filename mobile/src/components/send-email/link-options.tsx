import { Controller } from 'react-hook-form';

import { IconTile } from '@/components/ui/icon-tile';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { LINK_LIFETIMES_DAYS } from '@/lib/email/composer-form';

import type { ComposerControl } from './use-composer-form';

const LIFETIME_OPTIONS = LINK_LIFETIMES_DAYS.map((days) => ({
  value: String(days),
  label: `${days} days`,
}));

export function LinkOptions({ control }: { control: ComposerControl }) {
  return (
    <>
      <SectionHeader title="The link works for" />
      <Controller
        control={control}
        name="linkLifetimeDays"
        render={({ field }) => (
          <SegmentedControl
            label="The link works for"
            options={LIFETIME_OPTIONS}
            value={String(field.value)}
            onChange={(days) => field.onChange(Number(days))}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={control}
          name="notifiesOnView"
          render={({ field }) => (
            <SwitchRow
              leading={<IconTile icon="bell" />}
              title="Email me when they first read it"
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </>
  );
}
