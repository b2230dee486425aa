import { listManifestPages, type PageDraftSlide } from '@deckroam/domain';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Notice } from '@/components/ui/notice';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { useDraftEditor } from '@/hooks/use-draft-editor';
import { useManifest } from '@/hooks/use-media';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent } from '@/lib/content/content-item';
import { setEntryFile, updateSlide } from '@/lib/editor/draft-content';

interface HtmlSlideSheetProps extends ModalProps {
  slide: PageDraftSlide;
  document: DocumentSummary | undefined;
}

/** Sets which page of its package an HTML5 slide shows, and its entry file. */
export function HtmlSlideSheet({ slide, document, ...modalProps }: HtmlSlideSheetProps) {
  const editor = useDraftEditor();
  const [error, setError] = useState<string>();
  const manifest = useManifest(document ? getDocumentContent(document) : null).data;
  const pages = manifest ? listManifestPages(manifest) : [];
  const packageId = pages.find(({ id }) => id === slide.pageId)?.html?.packageId;
  const scriptPaths = (packageId && manifest?.packages?.[packageId]?.scriptPaths) || [];
  const { entryFile } = slide;

  function saveSlide(nextSlide: PageDraftSlide): void {
    setError(editor.editIfValid((content) => updateSlide(content, nextSlide)));
  }

  return (
    <Sheet
      title="Page and script"
      footer={<Button label="Done" onPress={modalProps.onClose} />}
      {...modalProps}
    >
      {error && <FieldError message={error} />}
      {manifest ? (
        <>
          <SectionHeader title="Page" />
          <RowGroup>
            {pages.map(({ id, title, html }, pageIndex) => (
              <RadioRow
                key={id}
                title={title || `Page ${pageIndex + 1}`}
                subtitle={html?.path}
                isChecked={id === slide.pageId}
                onChange={() => saveSlide({ ...slide, pageId: id })}
              />
            ))}
          </RowGroup>
          <SectionHeader title="JavaScript entry file" />
          {entryFile && !scriptPaths.includes(entryFile) && (
            <FieldError message={`${entryFile} is no longer in the package. Choose another.`} />
          )}
          <RowGroup>
            <RadioRow
              title="None"
              subtitle="Only the page’s own scripts run"
              isChecked={!entryFile}
              onChange={() => saveSlide(setEntryFile(slide, null))}
            />
            {scriptPaths.map((path) => (
              <RadioRow
                key={path}
                title={path}
                isChecked={path === entryFile}
                onChange={() => saveSlide(setEntryFile(slide, path))}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <Notice message="This package isn’t available. Check your connection, and that it’s still in your library." />
      )}
    </Sheet>
  );
}
