import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DRAFT_EVENT_COUNT } from '../../domain/calendar/draft';
import { parseCalendarCsv } from '../../domain/csv/parseCalendarCsv';
import type { CsvOptions } from '../../domain/csv/types';
import type { Device } from '../../domain/device';
import { fixInvalidNames } from '../../domain/name';

interface PreviewEdits extends Pick<CsvOptions, 'mapping' | 'defaults' | 'choices'> {
  shouldFixNames?: boolean;
}

export type CsvPreview = ReturnType<typeof useCsvPreview>;

/** Parses `text` again whenever the user changes a column, a default or an answer. */
export function useCsvPreview(text: string, device: Device | undefined) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState<PreviewEdits>({});

  const result = useMemo(() => {
    const parsedCsv = parseCalendarCsv(text, {
      device,
      mapping: edits.mapping,
      choices: edits.choices,
      defaults: { name: t('csvImport.defaultName'), ...edits.defaults },
      formatEndName: (name) => t('csvImport.endName', { name }),
    });
    if (!edits.shouldFixNames) return parsedCsv;
    return { ...parsedCsv, events: fixInvalidNames(parsedCsv.events, t('events.names.fallback')) };
  }, [text, device, edits, t]);

  const { events, mapping, defaults, ambiguities } = result;
  const hasOpenQuestion = ambiguities.some(({ kind }) => !edits.choices?.[kind]);
  const usesDefaultWeekdays = mapping.date === undefined && mapping.weekdays === undefined;
  // An ambiguous value is shown as a question, and not as an error in each of its rows.
  const errors = result.errors.flatMap(({ kind, ...cell }) =>
    kind === 'ambiguous' ? [] : { kind, ...cell },
  );

  function getDisabledReason() {
    if (mapping.start === undefined) return t('csvImport.startRequired');
    if (usesDefaultWeekdays && defaults.weekdays.length === 0) return t('fields.weekdaysRequired');
    if (hasOpenQuestion) return t('csvImport.questions.required');
    if (events.length > MAX_DRAFT_EVENT_COUNT) {
      return t('csvImport.tooManyEvents', { limit: MAX_DRAFT_EVENT_COUNT });
    }
    return events.length === 0 ? t('csvImport.noEvents') : null;
  }

  return {
    ...result,
    errors,
    errorRowCount: new Set(errors.map(({ row }) => row)).size,
    usesDefaultWeekdays,
    disabledReason: getDisabledReason(),
    edits,
    applyEdits: (changes: PreviewEdits) => setEdits({ ...edits, ...changes }),
  };
}
