import type { TFunction } from 'i18next';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { ActivityNotice } from '../../sync/activity/ActivityNotice';

type Translate = TFunction<['notifications', 'todos', 'navigation']>;

/** Returns the text of one toast for all of `notices`. */
export function describeNotices(
  notices: ActivityNotice[],
  summaries: CompanySummary[],
  t: Translate,
): string {
  const [first] = notices;
  const companyCount = new Set(notices.map(({ target }) => target.companyId)).size;
  if (!first || companyCount > 1) {
    return t('toast.severalCompanies', { companyCount });
  }
  if (first.details && notices.length === 1) {
    const { actorName, todoTitle, status } = first.details;
    return t(`toast.single.${first.kind}`, {
      name: actorName || t('navigation:unknownMember'),
      title: todoTitle,
      status: status ? t(`todos:status.${status}`) : '',
    });
  }
  const kind = notices.every(notice => notice.kind === first.kind) ? first.kind : 'mixed';
  const text = t(`toast.counted.${kind}`, { count: notices.reduce((total, { count }) => total + count, 0) });
  const companyName = summaries.find(({ companyId }) => companyId === first.target.companyId)?.companyName;
  return first.details ? text : t('toast.otherCompany', { text, companyName });
}
