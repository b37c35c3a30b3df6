import type { Page } from '@playwright/test';
import type { ProfileAnswers } from '@skinscan/domain/schemas/profile';
import { randomUUID } from 'node:crypto';
import { apiClient } from '../../../apps/server/src/testing/api-client.ts';

export const PASSWORD = 'correct horse battery';
export const NO_PREFERENCES = {
  fragranceFree: false,
  alcoholFree: false,
  vegan: false,
  noEssentialOils: false,
};

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** An account that has taken the quiz, made through the API. `api` calls the server as that user. */
export async function createUser(serverUrl: string, answers: Partial<ProfileAnswers> = {}) {
  const email = newEmail();
  const { body: tokens } = await apiClient(serverUrl).post('/auth/signup', { email, password: PASSWORD });
  const api = apiClient(serverUrl, tokens.accessToken);
  const saved = await api.put('/profile', {
    skinType: 'dry',
    concerns: ['aging'],
    preferences: NO_PREFERENCES,
    avoidList: [],
    ...answers,
  });
  if (saved.status !== 200) throw new Error(`The profile was refused: ${JSON.stringify(saved.body)}`);
  return { email, tokens, api };
}
export type BrowserUser = Awaited<ReturnType<typeof createUser>>;

/** Opens the app at `path`, as if the user had signed in on this browser before. */
export async function openAs(page: Page, serverUrl: string, { tokens }: BrowserUser, path = '/') {
  await page.goto(`${serverUrl}/api/health`);
  await page.evaluate((session) => localStorage.setItem('session', session), JSON.stringify(tokens));
  await page.goto(serverUrl + path);
}
