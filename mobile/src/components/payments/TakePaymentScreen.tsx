import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { StudentPicker } from '@/components/students/StudentPicker';
import { EmptyState, ErrorState, type QueryState, Screen, SkeletonCard } from '@/components/ui';
import { CONNECTION_REQUIRED_MESSAGE } from '@/hooks/useIdempotentSave';
import { useMoney } from '@/hooks/useMoney';
import { useAmountDue, usePayment } from '@/hooks/usePayments';

import { PaymentForm, type PaymentFormProps, type PaymentPrefill } from './PaymentForm';
import { createSplitDraft, parseSplit } from './splitDraft';

interface TakePaymentScreenProps {
  initialStudentId?: string;
  initialPrefill?: PaymentPrefill;
}

/** Replaces this screen, because the new student's own screen offers Take payment. */
function openNewStudent(): void {
  router.replace('/admin/students/new');
}

export function TakePaymentScreen({
  initialStudentId,
  initialPrefill = {},
}: TakePaymentScreenProps): ReactElement {
  const [studentId, setStudentId] = useState(initialStudentId);
  const [prefill, setPrefill] = useState(initialPrefill);
  const [isPickerOpen, setIsPickerOpen] = useState(initialStudentId === undefined);

  const changeStudent = (enteredValues: PaymentPrefill): void => {
    setPrefill(enteredValues);
    setIsPickerOpen(true);
  };

  return (
    <>
      {studentId === undefined ? (
        <PaymentFrame>
          <EmptyState
            icon="person"
            title="Who is paying?"
            message="Choose a student to see the amount due."
            action={{
              label: 'Choose student',
              icon: 'search',
              onPress: () => setIsPickerOpen(true),
            }}
          />
        </PaymentFrame>
      ) : (
        <StudentPayment
          key={studentId}
          studentId={studentId}
          prefill={prefill}
          onChangeStudent={changeStudent}
        />
      )}
      <StudentPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Choose student"
        includesArchived
        onCreateStudent={studentId === undefined ? openNewStudent : undefined}
        onSelect={(student) => setStudentId(student.id)}
      />
    </>
  );
}

interface ReenterPaymentScreenProps {
  paymentId: string;
  /** The result of `serializeSplit`, when the payment's split was manual. */
  manualSplit?: string;
}

/** Take payment, filled in from a payment that was just voided. */
export function ReenterPaymentScreen({
  paymentId,
  manualSplit,
}: ReenterPaymentScreenProps): ReactElement {
  const query = usePayment(paymentId);
  const { currency, formatAmountInput } = useMoney();
  if (!query.data) return <PaymentPlaceholder query={query} />;
  const { student, amountMinor, method, paidOn, note } = query.data;
  const lines = parseSplit(manualSplit);
  const splits = lines && createSplitDraft(lines, currency);
  return (
    <TakePaymentScreen
      initialStudentId={student.id}
      initialPrefill={{ amountMinor: formatAmountInput(amountMinor), method, paidOn, note, splits }}
    />
  );
}

function StudentPayment({
  studentId,
  ...formProps
}: { studentId: string } & Omit<PaymentFormProps, 'duePreview' | 'reloadDue'>): ReactElement {
  const query = useAmountDue(studentId);
  if (!query.data) return <PaymentPlaceholder query={query} />;
  return <PaymentForm {...formProps} duePreview={query.data} reloadDue={query.refetch} />;
}

function PaymentPlaceholder({ query }: { query: QueryState }): ReactElement {
  return (
    <PaymentFrame>
      {query.error ? (
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          unreachableTitle={CONNECTION_REQUIRED_MESSAGE}
        />
      ) : (
        [64, 150, 110, 190].map((height) => <SkeletonCard key={height} height={height} />)
      )}
    </PaymentFrame>
  );
}

function PaymentFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen variant="modal" title="Take payment" offlineMessage={CONNECTION_REQUIRED_MESSAGE}>
      {children}
    </Screen>
  );
}
