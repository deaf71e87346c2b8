import { CHORE_ICONS, DEFAULT_CHORE_ICON, type ChoreIcon } from '@duckrow/domain/icons';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoreWell } from '../design/ChoreWell';
import { Touchable } from '../design/Touchable';
import { Sheet } from '../feedback/Sheet';
import { useField, type FieldProps } from './Field';
import { PictureChoices } from './PictureChoices';

const INSET = { transform: [{ scale: 0.84 }] };

/** The picture of a task or job, as the accessory of its title's field. */
export function ChoreIconPicker<Values extends FieldValues>({
  control,
  name,
}: Omit<FieldProps<Values, ChoreIcon | undefined>, 'label'>): ReactNode {
  const { t } = useTranslation();
  const label = t('icons.choose');
  const { value = DEFAULT_CHORE_ICON, onChange } = useField<Values, ChoreIcon | undefined>({
    control,
    name,
    label,
  });
  const [isOpen, setIsOpen] = useState(false);
  const options = CHORE_ICONS.map((icon) => ({
    value: icon,
    label: t(`icons.${icon}`),
    picture: <ChoreWell icon={icon} />,
  }));

  function choose(icon: ChoreIcon): void {
    onChange(icon);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={label} hitSlop={4} onPress={() => setIsOpen(true)} style={INSET}>
        <ChoreWell icon={value} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <PictureChoices options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
