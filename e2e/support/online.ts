import type { Page } from "@playwright/test"

import * as en from "../../src/i18n/en"

/** Presses a provider's button, and then `buttonName` on the test provider's login page. */
export async function answerLoginPage(page: Page, providerLabel: string, buttonName: string) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("button", { name: providerLabel }).last().click(),
  ])
  await Promise.all([
    popup.waitForEvent("close"),
    popup.getByRole("button", { name: buttonName }).click({ noWaitAfter: true }),
  ])
}

export function signIn(
  page: Page,
  accountName: string,
  providerLabel: string = en.online.signIn.google
) {
  return answerLoginPage(page, providerLabel, `Continue as ${accountName}`)
}

export function getResultRow(page: Page, title: string) {
  return page.getByTestId("result-row").filter({ hasText: title })
}

export function getSearchInput(page: Page, strings = en) {
  return page.getByPlaceholder(strings.online.search.placeholder)
}

async function sendJson(method: string, path: string, json?: object, headers = {}) {
  const response = await fetch(process.env.API_URL + path, {
    method,
    headers: json ? { ...headers, "content-type": "application/json" } : headers,
    body: JSON.stringify(json),
  })
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`)
}

/** Sends a request with the session of `page`, if it has one, as another phone would. */
export async function sendAsAccount(page: Page, method: string, path: string, json?: object) {
  const token = await page.evaluate(() => localStorage.getItem("session-token"))
  if (token) await sendJson(method, path, json, { authorization: `Bearer ${token}` })
}

/** See dev/api/faults.ts. */
export function setFault(fault: object) {
  return sendJson("PUT", "/dev/fault", fault)
}

export function clearFault() {
  return sendJson("DELETE", "/dev/fault")
}

/** All tests share one server, so each removes its fault and its account. */
export async function resetServer({ page }: { page: Page }) {
  await clearFault()
  await sendAsAccount(page, "DELETE", "/me/data")
}
