import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import type { PendingState } from '@/lib/library/library-item';

const STEPS: { title: string; icon: IconName }[] = [
  { title: 'Upload the file', icon: 'upload' },
  { title: 'Convert its pages', icon: 'layers' },
  { title: 'Ready to use', icon: 'monitor' },
];

const CURRENT_STEP_LABELS: Record<PendingState['status'], string> = {
  uploading: 'In progress',
  paused: 'Paused',
  'uploading-elsewhere': 'Waiting',
  converting: 'In progress',
  failed: 'Failed',
};

export function UploadSteps({ state }: { state: PendingState }) {
  const isFailed = state.status === 'failed';
  const isUploaded = state.status === 'converting' || (isFailed && state.step === 'conversion');
  const currentIndex = isUploaded ? 1 : 0;

  return (
    <RowGroup>
      {STEPS.map(({ title, icon }, index) => {
        if (index < currentIndex) {
          const leading = <IconTile icon="check" tone="success" />;
          return <Row key={title} title={title} value="Done" leading={leading} />;
        }
        if (index > currentIndex) {
          const leading = <IconTile icon={icon} tone="neutral" />;
          return <Row key={title} title={title} titleColor="textMuted" leading={leading} />;
        }
        return (
          <Row
            key={title}
            title={title}
            value={CURRENT_STEP_LABELS[state.status]}
            leading={isFailed ? <IconTile icon="x" tone="danger" /> : <IconTile icon={icon} />}
          />
        );
      })}
    </RowGroup>
  );
}
