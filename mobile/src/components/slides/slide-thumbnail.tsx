import type { Page, Question, TextBox } from '@deckroam/domain';
import type { ComponentProps } from 'react';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { QuestionThumbnail } from '@/components/questions/question-thumbnail';
import type { VersionReference } from '@/lib/content/content-item';

import { TextBoxLayer } from './text-box-layer';

interface SlideThumbnailProps extends Pick<
  ComponentProps<typeof MediaThumbnail>,
  'width' | 'radius'
> {
  /** A PlayableSlide, or the known parts of one. With no page or question, a placeholder shows. */
  slide: {
    content: VersionReference | null;
    page?: Pick<Page, 'thumbnail' | 'width' | 'height'>;
    textBoxes?: TextBox[];
    question?: Question;
  };
  personalValues?: Record<string, string>;
}

/** A page with its placed text, or a question. It is decorative. */
export function SlideThumbnail({ slide, personalValues = {}, ...frameProps }: SlideThumbnailProps) {
  const { content, page, textBoxes, question } = slide;
  return (
    <MediaThumbnail content={content} file={page?.thumbnail} {...frameProps}>
      {question && <QuestionThumbnail question={question} />}
      {page && textBoxes && (
        <TextBoxLayer textBoxes={textBoxes} page={page} personalValues={personalValues} />
      )}
    </MediaThumbnail>
  );
}
