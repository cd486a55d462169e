import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { selectOpenTodos } from '../../store/selectors/todoSelectors';
import { ActionRow } from '../common/ActionRow';
import { ListGroup } from '../common/ListGroup';
import { OptionSheet } from '../common/OptionSheet';
import { SectionLabel } from '../common/SectionLabel';
import { LinkedRecordRow, type LinkCardProps } from './LinkedRecordRow';

/** A document's to-do. It renders nothing when there is none and none to choose. */
export function TodoLinkCard({
  linkedId,
  canChange = true,
  onChange,
  onOpen,
}: LinkCardProps): ReactElement | null {
  const { t } = useTranslation(['documents', 'todos']);
  const openTodos = useAppSelector(selectOpenTodos);
  const linkedTodo = useAppSelector(state => selectRecord(state, 'todos', linkedId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!linkedTodo && (!canChange || openTodos.length === 0)) {
    return null;
  }
  return (
    <>
      <SectionLabel>{linkedTodo ? t('link.todo') : t('link.toTodo')}</SectionLabel>
      <ListGroup>
        {linkedTodo ? (
          <LinkedRecordRow
            title={linkedTodo.title}
            subtitle={t(`todos:status.${linkedTodo.status}`)}
            unlinkAction={
              canChange ? { label: t('link.unlinkTodo'), onPress: () => onChange(null) } : undefined
            }
            onPress={onOpen && (() => onOpen(linkedTodo.id))}
          />
        ) : (
          <ActionRow icon={Link} label={t('link.chooseTodo')} onPress={() => setIsSheetVisible(true)} />
        )}
      </ListGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('link.todoSheetTitle')}
        options={openTodos.map(todo => ({
          value: todo.id,
          label: todo.title,
          description: t(`todos:status.${todo.status}`),
        }))}
        isImmediate
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
