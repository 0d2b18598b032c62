import { useState, type ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { Section } from '../../../shared/components/layout';
import { AppText, Button, Card } from '../../../shared/components/ui';

const FOLDED_LINES = 6;
const FOLDED_LENGTH = 280;

interface SiteInstructionsProps {
  standing: ClockStanding;
}

/** The SOP of the site on the shift card. It shows before clock-in too, since it says how to get in. */
export function SiteInstructions({
  standing: { open, shift, sites },
}: SiteInstructionsProps): ReactElement | null {
  const t = useClockTexts();
  const [isUnfolded, setUnfolded] = useState(false);
  const sop = sites.find(({ id }) => id === (open ?? shift)?.siteId)?.sop;
  if (!sop) {
    return null;
  }
  const isLong =
    sop.length > FOLDED_LENGTH || sop.split('\n').length > FOLDED_LINES;
  return (
    <Section title={t('instructions')}>
      <Card>
        <AppText
          selectable
          numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}
        >
          {sop}
        </AppText>
        {isLong && (
          <Button
            variant="plain"
            label={t(isUnfolded ? 'showLess' : 'showAll')}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
      </Card>
    </Section>
  );
}
