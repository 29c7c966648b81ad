import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroupItem } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { ListScreen } from '@/components/ui/Screen';
import { SCREEN_PADDING } from '@/constants/tokens';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { ImportProblem } from '@/types/api';
import { FileExample } from './FileExample';

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, columnName, cellText, code, firstRowNumber } = problem;
  return (
    <View accessible className="gap-1.5 py-3">
      <View className="flex-row items-center gap-2.5">
        <Badge tone="danger" label={t('imports.row', { rowNumber })} />
        <AppText size="sm" weight="semibold" numberOfLines={2} className="flex-1">
          {cellText ?? columnName}
        </AppText>
      </View>
      <AppText size="sm" color="textMuted">
        {t(`imports.problems.${code}`, { firstRowNumber })}
      </AppText>
    </View>
  );
}

/** Why a list cannot be issued: one problem of the whole file, or each problem by row. */
export function ProblemList({
  problems,
  onBack,
}: {
  problems: ImportProblem[];
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation();
  useBackHandler(onBack);
  const fileProblem = problems.find((problem) => problem.rowNumber === null);
  const rowProblems = fileProblem ? [] : problems;

  return (
    <ListScreen
      header={<Header title={t('imports.reviewTitle')} onNavigate={onBack} />}
      footer={<Button label={t('imports.changeList')} onPress={onBack} />}
    >
      <LegendList
        data={rowProblems}
        keyExtractor={(_problem, index) => String(index)}
        estimatedItemSize={96}
        recycleItems
        tabIndex={0}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === rowProblems.length - 1}>
            <ProblemRow problem={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <View className="gap-6 pb-5">
            <ResultSummary
              outcome="failure"
              icon="alert"
              title={
                fileProblem
                  ? t('imports.unreadableList')
                  : t('imports.problemCount', { count: problems.length })
              }
              message={fileProblem ? t(`imports.problems.${fileProblem.code}`) : t('imports.nothingIssued')}
            />
            {fileProblem && <FileExample />}
          </View>
        }
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingLeft: SCREEN_PADDING,
          paddingRight: SCREEN_PADDING,
          paddingBottom: 24,
        }}
      />
    </ListScreen>
  );
}
