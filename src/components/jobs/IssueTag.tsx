import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@components/common/StatusTag';
import type { IssueType } from '@typings/api';
import { joinDetails } from '@utils/format';

import { ISSUE_ICONS } from './issueIcons';

type IssueTagProps = { type: IssueType; count?: number };

export function IssueTag({ type, count = 1 }: IssueTagProps): JSX.Element {
  const { t } = useTranslation();
  const label = joinDetails(t(`common.issueType.${type}`), count > 1 && String(count));
  return <StatusTag icon={ISSUE_ICONS[type]} tone="accent" label={label} />;
}
