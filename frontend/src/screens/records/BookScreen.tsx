import { mayChangeRecord } from '@duckrow/domain/creators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { Screen } from '../../components/design/Screen';
import { EditOrDeleteMenu } from '../../components/feedback/EditOrDeleteMenu';
import { GoneScreen } from '../../components/feedback/GoneScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';
import { useFormats } from '../../providers/FormatsProvider';
import { useMe } from '../../providers/membership-context';
import { LargePhoto } from '../proof/LargePhoto';
import { AddedByNotice } from './AddedByNotice';
import { BookPill } from './BookPill';

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const me = useMe();
  const book = useRecord('books', id);
  const child = useRecord('members', book?.childId);
  if (!book || !child) return <GoneScreen title={t('books.book')} />;

  return (
    <Screen
      title={t('books.book')}
      control={
        mayChangeRecord(me, book) && (
          <EditOrDeleteMenu
            deletion={{ route: '/books', id, name: book.title, consequence: t('books.deleteWarning') }}
            onEdit={() => navigation.navigate('BookEditor', { id })}
          />
        )
      }
    >
      <LargePhoto path={book.coverPath} title={book.title} />
      <Card hasRows>
        <Row
          leading={<IconWell icon="book" tone="green" />}
          title={book.title}
          detail={book.author}
          trailing={<BookPill book={book} />}
        />
        <Row
          leading={<Avatar color={child.avatarColor} />}
          title={child.displayName}
          detail={t('books.finished', { date: formats.date(book.finishedOn, 'full') })}
        />
      </Card>
      <AddedByNotice record={book} />
    </Screen>
  );
}
