import type { Language } from '@duckrow/domain/languages';
import type { Member } from '@duckrow/domain/members';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { chooseLanguage } from '../../features/language';
import { useAction } from '../../hooks/useAction';
import { useClient } from '../../providers/client-context';
import { useMe } from '../../providers/membership-context';
import { LANGUAGE_NAMES, LanguageSheet } from '../welcome/LanguageSheet';

/** A member's name, duck and language, for someone who may change them. */
export function NameAndLanguage({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const isMe = useMe().id === member.id;
  const [isChoosing, setIsChoosing] = useState(false);
  const setLanguage = useAction((language: Language) =>
    isMe
      ? chooseLanguage(client, language)
      : client.outbox.add('editMember', { id: member.id, changes: { language } }),
  );

  return (
    <>
      <Card hasRows>
        <Row
          title={t('member.profile')}
          detail={member.displayName}
          leading={<Avatar color={member.avatarColor} />}
          onPress={() => navigation.navigate('ProfileEditor', { id: member.id })}
        />
        <Row
          title={t('common.language')}
          detail={LANGUAGE_NAMES[member.language]}
          leading={<IconWell icon="language" tone="blue" />}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <LanguageSheet
          current={member.language}
          onChoose={setLanguage.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
