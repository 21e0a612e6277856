/** Says `phrase` once the app listens. */
export async function sayPhrase(phone, phrase) {
  await phone.page.waitForFunction(() => globalThis.ringwell.fakes.speech.store.getState().isListening);
  await phone.evaluateOnPhone(({ fakes }, text) => fakes.speech.simulatePhrase(text), phrase);
}
