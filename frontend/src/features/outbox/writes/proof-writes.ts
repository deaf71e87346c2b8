import { buildSubmission, proofStateOf, type NewSubmission } from '@duckrow/domain/submissions';
import { listRecords } from '../../../store/records';
import { titleOfSubject, triesAt } from '../../proof/subjects';
import type { WriteKinds } from '../write-kind';
import { showJobProof } from './job-writes';

export interface ProofWrites {
  sendProof: NewSubmission & { childId: string };
}

export const proofWrites: WriteKinds<ProofWrites> = {
  sendProof: {
    label: 'proof.unsent',
    creates: 'submissions',
    request: (proof) => ({ method: 'POST', url: '/submissions', data: proof }),
    show: (draft, proof, origin) => {
      const tryNumber = triesAt(listRecords(draft.records, 'submissions'), proof).length + 1;
      const submission = buildSubmission({ ...proof, tryNumber }, origin);
      draft.put('submissions', submission);
      if (proof.kind === 'job') showJobProof(draft, submission, origin);
      else draft.change('tasks', proof.itemId, (task) => ({ ...task, ...proofStateOf(submission) }));
    },
    words: (proof, records) => [titleOfSubject(records, proof)],
  },
};
