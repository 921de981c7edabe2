import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { SectionHeading } from '@components/common/SectionHeading';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { useFormatters } from '@hooks/useFormatters';
import type { Note } from '@typings/api';
import { joinDetails } from '@utils/format';

export function NoteList({ notes }: { notes: Note[] }): JSX.Element | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (notes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('review.notes')} count={notes.length} />
      <ListGroup>
        {notes.map(note => (
          <Column key={note.id} gap="xs" padding="card">
            <AppText>{note.text}</AppText>
            <AppText variant="meta" color="textSecondary">
              {joinDetails(note.authorName, formatDateTime(note.createdAt))}
            </AppText>
          </Column>
        ))}
      </ListGroup>
    </>
  );
}
