import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '../../components/design/Photo';
import { Field, useField, type FieldProps } from '../../components/forms/Field';
import { PhotoButtons } from '../../components/forms/PhotoButtons';
import type { Resume } from '../../features/media/camera-recovery';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { radius } from '../../theme/layout';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  resume: () => Resume;
}

/** A required photo, which is '' until one has been taken or chosen. */
export function PhotoField<Values extends FieldValues>({ resume, ...field }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Values, string>(field);
  const picker = usePhotoPicker(resume, onChange);
  const hasPhoto = value !== '';
  return (
    <Field label={field.label} error={error && t('records.photoNeeded')}>
      {hasPhoto && <Photo path={value} label={field.label} size="full" fit="contain" style={styles.photo} />}
      <PhotoButtons picker={picker} hasPhoto={hasPhoto} />
    </Field>
  );
}

const styles = StyleSheet.create({ photo: { height: 180, borderRadius: radius.field } });
