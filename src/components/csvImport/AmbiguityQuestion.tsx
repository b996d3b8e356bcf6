import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import {
  AMBIGUITY_CHOICES,
  type AmbiguityChoices,
  type CsvAmbiguity,
} from '../../domain/csv/types';
import { parseTime, shortenTime } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';

interface AmbiguityQuestionProps {
  ambiguity: CsvAmbiguity;
  choices: AmbiguityChoices | undefined;
  onChange: (choices: AmbiguityChoices) => void;
}

/** Offers both meanings of a value, with neither selected at first. */
export function AmbiguityQuestion({ ambiguity, choices, onChange }: AmbiguityQuestionProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { kind, row, column, value, candidates } = ambiguity;

  function formatCandidate(candidate: string): string {
    if (kind === 'dateOrder') return formatDate(parseISO(candidate), 'd MMMM yyyy');
    return kind === 'dayPeriod' ? shortenTime(candidate) : formatDuration(parseTime(candidate));
  }

  return (
    <RowCard>
      <ListRow
        leading={<IconBadge icon="help" tone={choices?.[kind] ? 'primary' : 'warning'} />}
        title={t(`csvImport.questions.${kind}`, { value })}
        description={t('csvImport.questions.hint', { cell: t('csvImport.cell', { row, column }) })}
      />
      {candidates.map((candidate, index) => {
        const choice = AMBIGUITY_CHOICES[kind][index];
        return (
          <RadioRow
            key={choice}
            title={formatCandidate(candidate)}
            isSelected={choice === choices?.[kind]}
            onPress={() => onChange({ ...choices, [kind]: choice })}
          />
        );
      })}
    </RowCard>
  );
}
