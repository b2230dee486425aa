import type { ReportSlide } from '@deckroam/domain';

import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { MeterRow } from '@/components/ui/meter-row';
import { usePublishedVersion } from '@/hooks/use-published-version';
import { useReportView } from '@/hooks/use-report';
import { getPresentationName, getSlideName } from '@/lib/reports/figures';

const THUMBNAIL_WIDTH = 64;

interface SlideRowProps {
  slide: ReportSlide;
  value: string;
  fraction: number;
}

/** The thumbnail is from the newest version, so a removed slide has a placeholder. */
export function SlideRow({ slide, ...meterProps }: SlideRowProps) {
  const { content, slides } = usePublishedVersion(slide.presentationId);
  const { selection } = useReportView();
  const publishedSlide = slides?.find(({ id }) => id === slide.slideId);
  return (
    <MeterRow
      leading={<SlideThumbnail slide={{ ...publishedSlide, content }} width={THUMBNAIL_WIDTH} />}
      title={getSlideName(slide.title)}
      subtitle={selection.presentation ? undefined : getPresentationName(slide.presentationTitle)}
      {...meterProps}
    />
  );
}
