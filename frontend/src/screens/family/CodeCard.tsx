import type { OneTimeCode } from '@duckrow/domain/families';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/design/Button';
import { Card } from '../../components/design/Card';
import { Text } from '../../components/design/Text';
import { Notice } from '../../components/feedback/Notice';
import { useAction } from '../../hooks/useAction';
import { LanguageContext } from '../../hooks/useLanguage';
import type { Action } from '../../hooks/useOneAtATime';
import { useNow } from '../../hooks/useTime';
import { useFormats } from '../../providers/FormatsProvider';
import { useServices } from '../../providers/client-context';
import { tones } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

/** A code is Latin and runs left to right in every language. A screen reader spells it out. */
function LargeCode({ code }: { code: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={Array.from(code).join(', ')} style={styles.well}>
      <LanguageContext value="en">
        <Text
          variant="label"
          color={tones.rose.ink}
          isCentred
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </Text>
      </LanguageContext>
    </View>
  );
}

interface Props extends OneTimeCode {
  help: string;
  /** An invite can be shared. A sign-in code is only shown. */
  isInvite?: boolean;
  renewal: Action<void>;
}

export function CodeCard({ code, expiresAt, help, isInvite = false, renewal }: Props): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const formats = useFormats();
  const hasRunOut = expiresAt <= useNow();
  const share = useAction(() => system.share(t('invite.message', { code })));
  const renewButton = { label: t('invite.renew'), onPress: renewal.run, isBusy: renewal.isBusy };

  if (hasRunOut) {
    return (
      <Card>
        <Notice icon="hourglass" tone="amber" message={t('invite.ranOut')} />
        <Button {...renewButton} icon="refresh" />
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="support">{help}</Text>
      <LargeCode code={code} />
      <Text variant="support" isCentred>
        {t('invite.worksUntil', { moment: formats.moment(expiresAt) })}
      </Text>
      {isInvite && <Button label={t('invite.share')} icon="share-social" onPress={share.run} />}
      <Button {...renewButton} icon="refresh" look="soft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  well: {
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.rose.solid,
  },
  // Not the heading face, whose Q can be taken for an a.
  code: { fontSize: 28, lineHeight: 38, letterSpacing: 3 },
});
