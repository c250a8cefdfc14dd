import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { useConfirm } from '@/components/ui';

type Save = (allowsDoubleBooking: boolean) => Promise<unknown>;

/** Returns a function that saves, asks if the teacher is booked twice, and reports if it saved. */
export function useDoubleBookingConfirmation(): (save: Save) => Promise<boolean> {
  const confirm = useConfirm();
  return async (save) => {
    try {
      await save(false);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'teacher_double_booked')) throw error;
      const isConfirmed = await confirm({
        title: 'Teacher is already booked',
        message: getErrorMessage(error),
        confirmLabel: 'Book anyway',
      });
      if (isConfirmed) await save(true);
      return isConfirmed;
    }
  };
}
