import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/design/Chip';
import { toggled } from '../../components/forms/toggled';
import { ENTRY_KINDS, type EntryKind } from '../../features/calendar/entry';
import { space } from '../../theme/layout';
import { KIND_LOOKS } from './entry-looks';

interface Props {
  /** None stands for all. */
  kinds: EntryKind[];
  onChange: (kinds: EntryKind[]) => void;
}

export function KindFilter({ kinds, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label={t('common.all')}
        isChosen={kinds.length === 0}
        onPress={() => onChange([])}
      />
      {ENTRY_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="checkbox"
          icon={KIND_LOOKS[kind].icon}
          label={t(`calendar.filters.${kind}`)}
          isChosen={kinds.includes(kind)}
          onPress={() => onChange(toggled(kinds, kind))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips run to the edge of the screen, which shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
