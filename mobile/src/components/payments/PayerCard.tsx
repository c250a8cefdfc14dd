import type { ReactElement } from 'react';

import type { PaymentPreview } from '@/api/schema';
import { Avatar, ListCard, ListRow, Text, TextButton } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { formatBalance } from '@/utils/balance';

interface PayerCardProps {
  preview: PaymentPreview;
  onChangeStudent: () => void;
}

export function PayerCard({ preview, onChangeStudent }: PayerCardProps): ReactElement {
  const { currency, formatMoney } = useMoney();
  const amountDue = (
    <>
      {'Amount due '}
      <Text variant="captionStrong" color="danger">
        {formatMoney(preview.amountDueMinor)}
      </Text>
    </>
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={preview.student.name} />}
        title={preview.student.name}
        subtitle={
          preview.amountDueMinor > 0
            ? amountDue
            : formatBalance(preview.balanceBeforeMinor, currency)
        }
        trailing={
          <TextButton
            label="Change"
            accessibilityLabel="Change student"
            onPress={onChangeStudent}
          />
        }
      />
    </ListCard>
  );
}
