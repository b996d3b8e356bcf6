import { useTranslation } from 'react-i18next';
import { RowCard } from '../common/Card';
import { ExpandableRows } from '../common/ExpandableRows';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { InvalidNamesNotice } from '../draftEditor/InvalidNamesNotice';
import { AmbiguityQuestion } from './AmbiguityQuestion';
import { truncateValue } from './truncateValue';
import type { CsvPreview } from './useCsvPreview';

const INITIAL_ERROR_COUNT = 3;

/** Everything to check before the import: questions, errors, names and unused columns. */
export function PreviewNotices({ preview }: { preview: CsvPreview }) {
  const { t } = useTranslation();
  const { events, errors, errorRowCount, columns, mapping, edits, applyEdits } = preview;
  const unusedLabels = columns
    .filter(({ sampleValue }, index) => sampleValue && !Object.values(mapping).includes(index))
    .map(({ label }) => truncateValue(label));

  return (
    <>
      {preview.ambiguities.map((ambiguity) => (
        <AmbiguityQuestion
          key={ambiguity.kind}
          ambiguity={ambiguity}
          choices={edits.choices}
          onChange={(choices) => applyEdits({ choices })}
        />
      ))}
      {errors.length > 0 && (
        <Section
          icon="alert-circle-outline"
          title={t('csvImport.errorCount', { count: errorRowCount })}
        >
          <RowCard>
            <ExpandableRows
              items={errors}
              initialCount={INITIAL_ERROR_COUNT}
              renderRow={({ kind, row, column, value }) => (
                <ListRow
                  titleColor="error"
                  title={t('csvImport.cell', { row, column: truncateValue(column) })}
                  description={t(`csvImport.errors.${kind}`, { value: truncateValue(value) })}
                />
              )}
            />
          </RowCard>
        </Section>
      )}
      <InvalidNamesNotice events={events} onFixAll={() => applyEdits({ shouldFixNames: true })} />
      {unusedLabels.length > 0 && (
        <Notice message={t('csvImport.unusedColumns', { columns: unusedLabels.join(', ') })} />
      )}
    </>
  );
}
