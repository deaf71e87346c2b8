import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Board } from '../../../features/jobs/board';
import { JobWeekRow } from '../JobWeekRow';
import { BoardGroup } from './BoardGroup';
import { LaterJobRow } from './LaterJobRow';

/** The foot of the board: what is not due on its days but should not be lost from sight. */
export function OtherWeeks({ board }: { board: Board }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <BoardGroup heading={t('jobs.board.earlyNextWeek')}>
        {board.earlyNextWeek.map((week) => (
          <JobWeekRow key={week.id} week={week} />
        ))}
      </BoardGroup>
      <BoardGroup heading={t('jobs.board.fromLastWeek')}>
        {board.leftFromLastWeek.map((week) => (
          <JobWeekRow key={week.id} week={week} />
        ))}
      </BoardGroup>
      <BoardGroup heading={t('jobs.board.comingLater')}>
        {board.laterJobs.map((laterJob) => (
          <LaterJobRow key={laterJob.nextTurn.id} laterJob={laterJob} />
        ))}
      </BoardGroup>
    </>
  );
}
