import type { PackageReport as Report } from '@deckroam/domain';
import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';

const COLLAPSED_COUNT = 3;

interface Finding {
  title: string;
  subtitle: string;
  icon: IconName;
}

function listFindings({ remoteUrls, missingFiles, problems }: Report): Finding[] {
  const createFindings = (title: string, icon: IconName, subtitles: string[]) =>
    subtitles.map((subtitle) => ({ title, icon, subtitle }));
  return [
    ...createFindings('Won’t work as it is', 'code', problems),
    ...createFindings('Missing from the ZIP', 'file-minus', missingFiles),
    ...createFindings('Blocked web address', 'wifi-off', remoteUrls),
  ];
}

/** What conversion found in an HTML5 package that will not work when it is presented. */
export function PackageReport({ report }: { report: Report }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const findings = listFindings(report);
  if (findings.length === 0) {
    return <Notice tone="success" message="No missing files or web addresses were found." />;
  }

  return (
    <>
      <SectionHeader title="Check before presenting" />
      <AppText variant="label" color="textMuted">
        Slides run offline, with only the files in their ZIP. If they need any of these, ask their
        author to fix it, then replace the file.
      </AppText>
      <RowGroup>
        {(isExpanded ? findings : findings.slice(0, COLLAPSED_COUNT)).map(
          ({ title, subtitle, icon }) => (
            <Row
              key={title + subtitle}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone="warning" />}
            />
          ),
        )}
        {isExpanded && report.omittedCount > 0 && <Row title={`And ${report.omittedCount} more`} />}
      </RowGroup>
      {findings.length > COLLAPSED_COUNT && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show fewer' : `Show ${findings.length - COLLAPSED_COUNT} more`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
