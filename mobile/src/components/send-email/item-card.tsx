import { LIMITS } from '@deckroam/domain';
import { Controller } from 'react-hook-form';
import { useStore } from 'zustand';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { KEYBOARD_PROPS } from '@/components/personalise/keyboard-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useInstalledVersion } from '@/hooks/use-download';
import { useManifest } from '@/hooks/use-media';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { type ContentVersion, getItemId, listAvailableContent } from '@/lib/content/content-item';
import { type ComposerItem, findUnavailableReason } from '@/lib/email/composer-item';
import { formatCount } from '@/lib/format';
import { findClientDetail } from '@/lib/personalisation/personal-values';

import type { ComposerControl } from './use-composer-form';

const THUMBNAIL_WIDTH = 72;

function describeContent({ kind, version, skippedSlideIds }: ComposerItem['content']): string {
  if (kind === 'document') return 'Document';
  if (skippedSlideIds.length === 0) return `Presentation · Version ${version}`;
  return `Version ${version} · ${formatCount(skippedSlideIds.length, 'slide')} left out`;
}

interface ItemCardProps {
  control: ComposerControl;
  item: ComposerItem;
  index: number;
  onRemove: () => void;
}

/** One presentation or document of the email, with its personal fields and what it shares. */
export function ItemCard({ control, item: { content, inputs }, index, onRemove }: ItemCardProps) {
  const catalogue = useStore(useWorkspace().catalogue.state.store);
  const itemId = getItemId(content);
  const installed = useInstalledVersion(itemId);
  const newest = listAvailableContent(catalogue, useUser()).find((item) => item.itemId === itemId);
  const shownContent = installed ?? newest ?? null;
  const sentVersion = content.kind === 'document' ? newest?.version : content.version;
  const sentContent = [installed, newest].find((candidate) => candidate?.version === sentVersion);
  const unavailableReason = findUnavailableReason(content, catalogue);

  return (
    <>
      <RowGroup>
        <Row
          leading={
            <MediaThumbnail
              content={shownContent}
              file={shownContent?.cover}
              width={THUMBNAIL_WIDTH}
            />
          }
          title={content.title}
          subtitle={unavailableReason ?? describeContent(content)}
          subtitleTone={unavailableReason ? 'danger' : 'neutral'}
          trailing={<IconButton icon="x" label={`Remove ${content.title}`} onPress={onRemove} />}
        />
        {content.captures.length > 0 && !unavailableReason && (
          <Controller
            control={control}
            name={`items.${index}.includesCaptures`}
            render={({ field }) => (
              <SwitchRow
                title={`Include ${formatCount(content.captures.length, 'answer')} from the meeting`}
                subtitle="Your notes and the outcome are never sent"
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </RowGroup>
      {!unavailableReason && (
        <>
          <PackageNotice content={sentContent ?? null} isInstalled={sentContent === installed} />
          {inputs.map((input, inputIndex) => (
            <FormTextField
              key={input.key}
              control={control}
              name={`items.${index}.inputs.${inputIndex}.value`}
              label={input.required ? `${input.label} (required)` : input.label}
              maxLength={LIMITS.personalValueLength}
              autoComplete="off"
              {...KEYBOARD_PROPS[findClientDetail(input) ?? '']}
            />
          ))}
        </>
      )}
    </>
  );
}

interface PackageNoticeProps {
  /** Null for a version that is no longer on the phone. */
  content: ContentVersion | null;
  isInstalled: boolean;
}

function PackageNotice({ content, isInstalled }: PackageNoticeProps) {
  const { data: manifest, isLoading } = useManifest(content);
  // An installed manifest is a local read, so a notice would only flash.
  if (isLoading && isInstalled) return null;
  if (manifest && Object.keys(manifest.packages ?? {}).length === 0) return null;
  const subject = manifest ? 'This holds an HTML5 package, which' : 'Any HTML5 package in this';
  return (
    <Notice
      icon="package"
      message={`${subject} is shared whole: your client can reach every file in it.`}
    />
  );
}
