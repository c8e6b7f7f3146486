import { expect, type Page } from '@playwright/test';
import { bornAgo } from '../../support/birthDate';
import { button, dialogButton, openTab, setStandIn } from './app';

export const homeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });

export function bornYearsAgo(years: number): string {
  return bornAgo(years);
}

export async function enterBirthDate(page: Page, birthDate: string) {
  await page.getByLabel('Date of birth').fill(birthDate);
  await button(page, 'Continue').click();
}

export async function giveConsent(page: Page) {
  await page.getByLabel('Parent or guardian’s name').fill('Test Guardian');
  await page.getByRole('checkbox', { name: 'I consent' }).click();
  await button(page, 'Continue').click();
}

/** From Welcome to Home through the fixed-subject sign-in. Each subject is another athlete. */
export async function signInAsAdult(page: Page, subject = 'athlete') {
  await setStandIn(page, 'subject', subject);
  await button(page, 'Sign in').click();
  const birthDate = page.getByLabel('Date of birth');
  await expect(birthDate.or(homeTab(page))).toBeVisible();
  if (await birthDate.isVisible()) await enterBirthDate(page, '2000-01-15');
  await expect(homeTab(page)).toBeVisible();
}

/** Loads the app and lands on Home, with no backend. */
export async function openAsAdult(page: Page) {
  await page.goto('/');
  await signInAsAdult(page);
}

/** From any tab to Welcome. */
export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

/** From any tab, up to and including the confirmation. */
export async function confirmDeleteAll(page: Page) {
  await openTab(page, 'Settings');
  await button(page, 'Delete all my data').click();
  await dialogButton(page, 'Delete everything').click();
}
