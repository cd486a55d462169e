import { EMPTY_DETAILS_INPUT } from '@footing/domain/documents/detailFields';
import {
  appendFiles,
  copySelectedDetails,
  createUploadDraft,
  getFileInput,
  getFileLinks,
  removeFile,
  updateSelectedInput,
} from './uploadDraft';

function typeDetails(draft, fields) {
  return updateSelectedInput(draft, { details: { ...EMPTY_DETAILS_INPUT, ...fields } });
}

/** Each file's id is also its vendor. */
function buildDraft(fileIds) {
  return fileIds.reduce(
    (draft, id) => typeDetails(appendFiles(draft, [{ id }]), { vendor: id }),
    createUploadDraft({ kind: 'receipt' }),
  );
}

describe('an upload draft', () => {
  it('gives details typed before the pick to the first file only', () => {
    const draft = appendFiles(typeDetails(buildDraft([]), { vendor: 'Acme' }), [{ id: 'a' }, { id: 'b' }]);

    expect([0, 1].map(index => getFileInput(draft, index).details.vendor)).toEqual(['Acme', '']);
  });

  it('keeps the selected file and its details when an earlier file is removed', () => {
    const draft = removeFile(buildDraft(['a', 'b', 'c']), 'a');

    expect(draft.files[draft.selectedIndex].id).toBe('c');
    expect(getFileInput(draft, draft.selectedIndex).details.vendor).toBe('c');
  });

  it('keeps the details when the only file is replaced', () => {
    const draft = appendFiles(removeFile(buildDraft(['a']), 'a'), [{ id: 'retake' }]);

    expect(getFileInput(draft, 0).details.vendor).toBe('a');
  });

  it('copies details only into empty fields', () => {
    const draft = copySelectedDetails(typeDetails(buildDraft(['a', 'b']), { vendor: 'b', note: 'Offsite' }));

    expect(getFileInput(draft, 0).details).toMatchObject({ vendor: 'a', note: 'Offsite' });
  });

  it('drops a chosen transaction when the type no longer shows it', () => {
    const draft = updateSelectedInput(buildDraft(['a']), { transactionId: 'transaction-1' });

    expect(getFileLinks({ ...draft, kind: 'bill' }, 0).transactionId).toBeNull();
  });

  it('links every file to the transaction that the form was opened from', () => {
    const draft = appendFiles(createUploadDraft({ transactionId: 'transaction-1' }), [
      { id: 'a' },
      { id: 'b' },
    ]);

    expect(getFileLinks({ ...draft, kind: 'bill' }, 1).transactionId).toBe('transaction-1');
  });
});
