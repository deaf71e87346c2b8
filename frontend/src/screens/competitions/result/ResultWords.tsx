import type { Competition } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/design/Text';
import { useFormats } from '../../../providers/FormatsProvider';
import { tones } from '../../../theme/colors';
import { column } from '../../../theme/layout';
import { useWinners } from '../useParticipants';
import { describeResult, namesOf } from '../wording';

interface Props {
  competition: Competition;
  variant: 'display' | 'title';
}

export function ResultWords({ competition, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const winners = useWinners(competition);
  return (
    <View style={column}>
      <Text variant={variant} role="heading" color={tones.purple.ink} maxFontSizeMultiplier={1.3} isCentred>
        {describeResult(winners, t)}
      </Text>
      {winners.length > 1 && (
        <Text variant="section" isCentred>
          {t('winner.sharedBy', { names: formats.list(namesOf(winners)) })}
        </Text>
      )}
    </View>
  );
}
