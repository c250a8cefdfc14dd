import { createContext, useContext, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

interface StudentSelection {
  /** Undefined until a parent switches child. */
  selectedId: string | undefined;
  select: (studentId: string) => void;
}

const SelectedStudentContext = createContext<StudentSelection | undefined>(undefined);

/** Holds which of an access code's students the portal's tabs show. */
export function SelectedStudentProvider({ children }: { children: ReactNode }): ReactElement {
  const [selectedId, select] = useState<string>();
  const selection = useMemo(() => ({ selectedId, select }), [selectedId]);
  return (
    <SelectedStudentContext.Provider value={selection}>{children}</SelectedStudentContext.Provider>
  );
}

export function useStudentSelection(): StudentSelection {
  const selection = useContext(SelectedStudentContext);
  if (!selection) throw new Error('useStudentSelection requires a SelectedStudentProvider');
  return selection;
}
