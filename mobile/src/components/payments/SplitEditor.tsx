import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NamedReference } from '@/api/schema';
import { TeacherPicker } from '@/components/teachers/TeacherPicker';
import {
  type Action,
  Card,
  FieldError,
  FigureBox,
  Icon,
  ListRow,
  SectionHeader,
  SegmentedBar,
  Text,
  TextButton,
  useDisclosure,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

import {
  COURSE_LINE_NAME,
  getUnassignedMinor,
  parseLineAmount,
  type SplitDraftLine,
} from './splitDraft';
import { SplitLineAvatar } from './SplitLines';

interface SplitEditorProps {
  draft: SplitDraftLine[];
  onChange: (draft: SplitDraftLine[]) => void;
  /** The amount that the lines must add up to. */
  totalMinor: number;
  subtitle: string;
  action?: Action;
  /** The server's reason for refusing the split. */
  error?: string;
}

export function SplitEditor({
  draft,
  onChange,
  totalMinor,
  subtitle,
  action,
  error,
}: SplitEditorProps): ReactElement {
  const { currency, formatMoney } = useMoney();
  const picker = useDisclosure();
  const unassignedMinor = getUnassignedMinor(draft, totalMinor, currency);
  const difference = `${formatMoney(Math.abs(unassignedMinor))} ${unassignedMinor > 0 ? 'left' : 'too much'}`;
  const message = unassignedMinor === 0 ? error : `Split must equal payment. ${difference}.`;
  const hasCourseLine = draft.some((line) => !line.teacher);

  const changeAmount = (changedLine: SplitDraftLine, amountText: string): void => {
    onChange(draft.map((line) => (line === changedLine ? { ...line, amountText } : line)));
  };
  const addLine = (teacher: NamedReference | undefined): void => {
    onChange([...draft, { teacher, amountText: '' }]);
  };

  return (
    <Card variant="outlined" hasError={message !== undefined}>
      <SectionHeader title="Split" subtitle={subtitle} action={action} />
      <SegmentedBar
        total={totalMinor}
        segments={draft.map((line) => ({
          label: line.teacher?.name ?? COURSE_LINE_NAME,
          value: parseLineAmount(line, currency) ?? 0,
        }))}
      />
      {/* One of the two is always there, so that the fields do not move while they are typed in. */}
      {message === undefined ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={17} color="success" />
          <Text variant="caption" className="shrink">
            Adds up to {formatMoney(totalMinor)}
          </Text>
        </View>
      ) : (
        <FieldError message={message} />
      )}
      <View className="-my-1.5">
        {draft.map((line) => (
          <SplitDraftRow
            key={line.teacher?.id ?? 'course'}
            line={line}
            onChangeText={(amountText) => changeAmount(line, amountText)}
          />
        ))}
      </View>
      <View className="items-start pt-1">
        <TextButton label="Add a line" icon="add" onPress={picker.open} />
      </View>
      <TeacherPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title="Add a line"
        selectedId=""
        noneLabel={hasCourseLine ? undefined : COURSE_LINE_NAME}
        excludedIds={draft.flatMap((line) => line.teacher?.id ?? [])}
        onSelect={addLine}
      />
    </Card>
  );
}

interface SplitDraftRowProps {
  line: SplitDraftLine;
  onChangeText: (amountText: string) => void;
}

function SplitDraftRow({ line, onChangeText }: SplitDraftRowProps): ReactElement {
  const { currency } = useMoney();
  const name = line.teacher?.name ?? COURSE_LINE_NAME;
  return (
    <ListRow
      leading={<SplitLineAvatar teacher={line.teacher} />}
      title={name}
      trailing={
        <FigureBox
          variant="compact"
          label={`Split for ${name}`}
          prefix={currency.symbol}
          inputMode={currency.minorUnitDigits === 0 ? 'numeric' : 'decimal'}
          maxLength={20}
          value={line.amountText}
          onChangeText={onChangeText}
          error={parseLineAmount(line, currency) === undefined ? 'Not an amount' : undefined}
        />
      }
    />
  );
}
