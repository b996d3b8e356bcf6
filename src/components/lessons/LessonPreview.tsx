import { useTranslation } from 'react-i18next';
import { type LessonPlan, listLessons } from '../../domain/calendar/lessons';
import { formatTime, SECONDS_PER_DAY, shortenTime } from '../../domain/time';
import { AppText } from '../common/AppText';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { MinutesRow } from './MinutesRow';

interface LessonPreviewProps {
  plan: LessonPlan;
  onChange: (changes: Partial<LessonPlan>) => void;
}

function formatTimeOfDay(totalSec: number): string {
  return shortenTime(formatTime(totalSec % SECONDS_PER_DAY));
}

/** Lists the lessons, with each break adjustable where it falls. */
export function LessonPreview({ plan, onChange }: LessonPreviewProps) {
  const { t } = useTranslation();
  return (
    <Section icon="format-list-numbered" title={t('lessons.preview')}>
      <RowCard>
        {listLessons(plan).flatMap(({ lessonNumber, startSec, endSec, breakMin }) => [
          <ListRow
            key={`lesson ${lessonNumber}`}
            title={t('lessons.names.lesson', { lessonNumber })}
            badge={
              <AppText
                variant="titleSmall"
                color={endSec < SECONDS_PER_DAY ? 'onSurface' : 'error'}
                isTabular
              >
                {`${formatTimeOfDay(startSec)}–${formatTimeOfDay(endSec)}`}
              </AppText>
            }
          />,
          breakMin !== null && (
            <MinutesRow
              key={`break ${lessonNumber}`}
              isSecondary
              title={t('lessons.names.break', { lessonNumber })}
              value={breakMin}
              min={0}
              onChange={(minutes) =>
                onChange({
                  breakMinByLesson: { ...plan.breakMinByLesson, [lessonNumber]: minutes },
                })
              }
            />
          ),
        ])}
      </RowCard>
    </Section>
  );
}
