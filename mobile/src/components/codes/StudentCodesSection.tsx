import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { flattenPages } from '@/api/paging';
import type { AccessCodeInput } from '@/api/schema';
import {
  Button,
  Card,
  ListCard,
  QueryView,
  SectionHeader,
  SkeletonList,
  Text,
  useDisclosure,
  useToast,
} from '@/components/ui';
import { useAccessCodes, useCreateAccessCode } from '@/hooks/useAccessCodes';
import { getFirstName } from '@/utils/text';

import { AccessCodeRow } from './AccessCodeRow';
import { IssuedCodeSheet } from './IssuedCodeSheet';
import { ParentCodeSheet } from './ParentCodeSheet';
import { useCodeMenu } from './useCodeMenu';

interface StudentCodesSectionProps {
  studentId: string;
  studentName: string;
}

export function StudentCodesSection({
  studentId,
  studentName,
}: StudentCodesSectionProps): ReactElement {
  const query = useAccessCodes({ studentId });
  const codes = flattenPages(query.data) ?? [];
  const creation = useCreateAccessCode();
  const toast = useToast();
  const parentSheet = useDisclosure();
  const issuedSheet = useDisclosure();
  const { openMenu, menu } = useCodeMenu();

  function generateCode(input: AccessCodeInput): void {
    creation.mutate(input, {
      onSuccess: () => {
        parentSheet.close();
        issuedSheet.open();
      },
      onError: (error) => toast.showError(getErrorMessage(error)),
    });
  }

  return (
    <>
      <Card>
        <Text variant="caption">
          With a code, {getFirstName(studentName)} or a parent can view lessons, grades and the
          balance.
        </Text>
        <Button
          label="Generate student code"
          icon="school-outline"
          variant="secondary"
          size="small"
          isLoading={creation.isPending && creation.variables.kind === 'student'}
          onPress={() => generateCode({ kind: 'student', studentIds: [studentId] })}
        />
        <Button
          label="Generate parent code"
          icon="people-outline"
          variant="secondary"
          size="small"
          onPress={parentSheet.open}
        />
      </Card>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {() =>
          codes.length === 0 ? (
            <Text variant="caption" align="center">
              No active codes yet.
            </Text>
          ) : (
            <>
              <SectionHeader title="Active codes" />
              <ListCard>
                {codes.map((code) => (
                  <AccessCodeRow key={code.id} code={code} onPress={openMenu} />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryView>
      <ParentCodeSheet
        student={{ id: studentId, name: studentName }}
        isOpen={parentSheet.isOpen}
        onClose={parentSheet.close}
        isSaving={creation.isPending}
        onGenerate={(studentIds) => generateCode({ kind: 'parent', studentIds })}
      />
      <IssuedCodeSheet
        issued={creation.data}
        isOpen={issuedSheet.isOpen}
        onClose={issuedSheet.close}
      />
      {menu}
    </>
  );
}
