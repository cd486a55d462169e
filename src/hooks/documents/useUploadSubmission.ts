import { useState } from 'react';
import { parseDetailsInput, type ParsedDetails } from '@footing/domain/documents/detailsInput';
import { buildUploadMutations } from '../../sync/uploads/buildUploadMutations';
import { getFileInput, getFileLinks, removeFile, type DraftFile } from '../../sync/uploads/uploadDraft';
import { useDependencies } from '../useDependencies';
import { useEnqueue } from '../useEnqueue';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFormatters } from '../useFormatters';
import { useDocumentActions } from './useDocumentActions';
import type { UploadDraftState } from './useUploadDraft';

interface SubmissionListener {
  /** The first file with an error is selected by then. */
  onInvalid: (section: 'files' | 'details') => void;
  /** The draft is empty by then. */
  onSubmitted: (documentIds: string[]) => void;
}

export interface UploadSubmission {
  /** Errors are shown only after the first attempt. */
  hasAttempted: boolean;
  selectedDetails: ParsedDetails;
  submitFiles: () => Promise<void>;
  /** Gives the file's links to the document with the same bytes, instead of sending the file. */
  reuseDocument: (file: DraftFile, documentId: string) => Promise<void>;
}

export function useUploadSubmission(
  { draft, updateDraft, clearDraft }: UploadDraftState,
  { onInvalid, onSubmitted }: SubmissionListener,
): UploadSubmission {
  const { haptics } = useDependencies();
  const { getDecimalSeparator } = useFormatters();
  const { linkDocument } = useDocumentActions();
  const enqueueMutations = useEnqueue();
  const [hasAttempted, setHasAttempted] = useState(false);
  const { kind, files } = draft;

  function parseDetails(index: number): ParsedDetails {
    return parseDetailsInput(kind, getFileInput(draft, index).details, getDecimalSeparator());
  }

  function reportInvalid(section: 'files' | 'details'): void {
    setHasAttempted(true);
    haptics.playError();
    onInvalid(section);
  }

  function finishSubmission(documentIds: string[]): void {
    clearDraft();
    setHasAttempted(false);
    onSubmitted(documentIds);
  }

  const submitFiles = useExclusiveAction(async () => {
    if (files.length === 0) {
      reportInvalid('files');
      return;
    }
    const invalidIndex = files.findIndex((_, index) => !parseDetails(index).isValid);
    if (invalidIndex >= 0) {
      updateDraft(currentDraft => ({ ...currentDraft, selectedIndex: invalidIndex }));
      reportInvalid('details');
      return;
    }
    const mutations = files.flatMap((file, index) =>
      buildUploadMutations(file, {
        kind,
        details: parseDetails(index).details,
        links: getFileLinks(draft, index),
      }),
    );
    if (await enqueueMutations(mutations)) {
      haptics.playSuccess();
      finishSubmission(files.map(file => file.id));
    }
  });

  const reuseDocument = useExclusiveAction(async (file: DraftFile, documentId: string) => {
    // An empty link of the form must not remove a link that the existing document has.
    const linkEntries = Object.entries(getFileLinks(draft, files.indexOf(file))).filter(
      ([, id]) => id !== null,
    );
    if (linkEntries.length > 0 && !(await linkDocument(documentId, Object.fromEntries(linkEntries)))) {
      return;
    }
    if (files.length === 1) {
      finishSubmission([documentId]);
    } else {
      updateDraft(currentDraft => removeFile(currentDraft, file.id));
    }
  });

  return { hasAttempted, selectedDetails: parseDetails(draft.selectedIndex), submitFiles, reuseDocument };
}
