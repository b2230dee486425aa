import { type ErrorCode, getUserMessage, type UpdatePlan } from '@deckroam/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { ROW_PADDING } from '@/components/ui/row-content';
import { RowGroup } from '@/components/ui/row-group';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/format';
import { canApplyUpdate, type PresentationUpdate } from '@/lib/replace/presentation-updates';

import { SlideChangeRow } from './slide-change-row';

const INITIAL_CHANGE_COUNT = 2;
const CHANGE_PAGE_SIZE = 20;

interface UpdateCardProps {
  update: PresentationUpdate;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Why the last attempt to update the presentation failed. */
  errorCode: ErrorCode | undefined;
}

function summarisePlan({ changedSlides, removedSlides }: UpdatePlan): string {
  return [
    changedSlides.length > 0 && `${formatCount(changedSlides.length, 'slide')} changed`,
    removedSlides.length > 0 && `${formatCount(removedSlides.length, 'slide')} to remove`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One of the user's presentations, with each change that updating it would make. */
export function UpdateCard({ update, isChecked, onChange, errorCode }: UpdateCardProps) {
  const { presentation, plan } = update;
  const { id, title } = presentation;
  const [visibleCount, setVisibleCount] = useRecyclingState(INITIAL_CHANGE_COUNT, [id]);
  const changes = [...plan.removedSlides.map((previous) => ({ previous })), ...plan.changedSlides];
  const nextCount = Math.min(changes.length - visibleCount, CHANGE_PAGE_SIZE);

  if (!canApplyUpdate(update)) {
    return (
      <RowGroup>
        <Row
          title={title}
          subtitle="None of its slides is in the new file. Edit it to choose new pages."
          subtitleTone="warning"
          hasChevron
          onPress={() => router.push(`/presentations/${id}/edit`)}
        />
      </RowGroup>
    );
  }
  return (
    <View style={styles.card}>
      {errorCode && (
        <Notice tone="danger" message={`“${title}” wasn’t updated. ${getUserMessage(errorCode)}`} />
      )}
      <RowGroup>
        <CheckboxRow
          title={title}
          subtitle={summarisePlan(plan)}
          isChecked={isChecked}
          onChange={onChange}
        />
        {changes.slice(0, visibleCount).map((change) => (
          <SlideChangeRow key={change.previous.id} update={update} {...change} />
        ))}
        {nextCount > 0 && (
          <Button
            variant="plain"
            label={`Show ${formatCount(nextCount, 'more slide')}`}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        )}
        {plan.newPageCount > 0 && (
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {formatCount(plan.newPageCount, 'new page')} won’t be added. Edit the presentation to
            use {plan.newPageCount === 1 ? 'it' : 'them'}.
          </AppText>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  note: { padding: ROW_PADDING },
});
