import { EMPTY_DETAILS_INPUT, type DetailsInput } from '@footing/domain/documents/detailFields';
import type { DocumentLinks } from '@footing/domain/documents/contracts';
import type { DocumentKind } from '@footing/domain/documents/types';
import type { StagedFile } from './stageFiles';

/** Where the Upload form was opened from. Each origin has its own draft. */
export interface UploadOrigin {
  kind?: DocumentKind;
  transactionId?: string;
  todoId?: string;
}

export interface DraftFile extends StagedFile {
  /** The camera scans that the file consists of. Empty for a file from any other source. */
  pages: StagedFile[];
}

export interface FileInput {
  details: DetailsInput;
  transactionId: string | null;
}

export interface UploadDraft {
  origin: UploadOrigin;
  kind: DocumentKind;
  todoId: string | null;
  files: DraftFile[];
  /** By the index of the file. The first can exist without a file, so details can be typed before a pick. */
  inputs: FileInput[];
  selectedIndex: number;
}

export function getUploadDraftPrefix(companyId: string): string {
  return `upload/${companyId}/`;
}

export function getUploadDraftKey(
  companyId: string,
  { kind = 'other', transactionId, todoId }: UploadOrigin,
): string {
  return `${getUploadDraftPrefix(companyId)}${transactionId ?? todoId ?? kind}`;
}

export function createUploadDraft({ kind, transactionId, todoId }: UploadOrigin): UploadDraft {
  return {
    origin: { kind, transactionId, todoId },
    kind: kind ?? (transactionId ? 'receipt' : 'other'),
    todoId: todoId ?? null,
    files: [],
    inputs: [],
    selectedIndex: 0,
  };
}

export function getFileInput(draft: UploadDraft, index: number): FileInput {
  return (
    draft.inputs[index] ?? { details: EMPTY_DETAILS_INPUT, transactionId: draft.origin.transactionId ?? null }
  );
}

/** A form that was opened from a transaction keeps that link whatever the type. */
export function hasTransactionLink({ kind, origin }: UploadDraft): boolean {
  return kind === 'receipt' || origin.transactionId !== undefined;
}

export function getFileLinks(draft: UploadDraft, index: number): DocumentLinks {
  return {
    todoId: draft.todoId,
    transactionId: hasTransactionLink(draft) ? getFileInput(draft, index).transactionId : null,
  };
}

/** True when the draft holds a file or a typed detail. */
export function hasContent({ files, inputs }: UploadDraft): boolean {
  return files.length > 0 || inputs.some(({ details }) => Object.values(details).some(Boolean));
}

export function appendFiles(draft: UploadDraft, files: DraftFile[]): UploadDraft {
  return files.length === 0
    ? draft
    : { ...draft, files: [...draft.files, ...files], selectedIndex: draft.files.length };
}

export function replaceFile(draft: UploadDraft, fileId: string, newFile: DraftFile): UploadDraft {
  return { ...draft, files: draft.files.map(file => (file.id === fileId ? newFile : file)) };
}

/** The details of the only file stay, so that a blurred scan can be replaced without typing them again. */
export function removeFile(draft: UploadDraft, fileId: string): UploadDraft {
  const removedIndex = draft.files.findIndex(file => file.id === fileId);
  const files = draft.files.filter(file => file.id !== fileId);
  const selectedFile = draft.files[draft.selectedIndex];
  return {
    ...draft,
    files,
    inputs: files.length === 0 ? draft.inputs : draft.inputs.filter((_, index) => index !== removedIndex),
    selectedIndex: Math.max(
      files.findIndex(file => file === selectedFile),
      0,
    ),
  };
}

function mapInputs(
  draft: UploadDraft,
  mapInput: (input: FileInput, index: number) => FileInput,
): UploadDraft {
  const length = Math.max(draft.files.length, 1);
  return {
    ...draft,
    inputs: Array.from({ length }, (_, index) => mapInput(getFileInput(draft, index), index)),
  };
}

export function updateSelectedInput(draft: UploadDraft, changes: Partial<FileInput>): UploadDraft {
  return mapInputs(draft, (input, index) =>
    index === draft.selectedIndex ? { ...input, ...changes } : input,
  );
}

/** Fills only the fields that are empty, so that nothing typed is replaced. */
export function copySelectedDetails(draft: UploadDraft): UploadDraft {
  const { details } = getFileInput(draft, draft.selectedIndex);
  return mapInputs(draft, input => {
    const typedEntries = Object.entries(input.details).filter(([, value]) => value);
    return { ...input, details: { ...details, ...Object.fromEntries(typedEntries) } };
  });
}
