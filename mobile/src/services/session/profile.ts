import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Account, Course, CourseMembership, Role } from '@/api/schema';

import { PROFILE_KEY } from '../storageKeys';

/** Who is signed in and which course is open. It is stored, so that the app opens offline. */
export interface Profile {
  account: Account;
  membership?: CourseMembership;
}

export interface StoredProfile extends Profile {
  clockOffsetMs: number;
}

export type SessionStage = 'signedOut' | 'choosingCourse' | 'portal' | Role;

export function getStage({ account, membership }: Profile): SessionStage {
  if (account.kind !== 'user') return 'portal';
  return membership?.role ?? 'choosingCourse';
}

export function getCourse({ account, membership }: Profile): Course | undefined {
  return membership?.course ?? account.course;
}

export async function loadProfile(): Promise<StoredProfile | undefined> {
  const json = await AsyncStorage.getItem(PROFILE_KEY);
  return json ? (JSON.parse(json) as StoredProfile) : undefined;
}

export async function saveProfile(profile: StoredProfile): Promise<void> {
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function removeProfile(): Promise<void> {
  await AsyncStorage.removeItem(PROFILE_KEY);
}
