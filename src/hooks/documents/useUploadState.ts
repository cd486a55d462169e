import { shallowEqual } from 'react-redux';
import type { Document } from '@footing/domain/documents/types';
import { selectUploadState, type UploadState } from '../../store/selectors/documentSelectors';
import { useAppSelector } from '../useAppSelector';

export function useUploadState(document: Document): UploadState {
  return useAppSelector(state => selectUploadState(state, document), shallowEqual);
}
