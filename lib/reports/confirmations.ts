/** A guest's action is shared only after a sign-in, so its confirmation must not say that it was sent. */
export function getReportConfirmation(isSignedIn: boolean): string {
  return isSignedIn ? "Reported. Thank you." : "Reported on this phone. Sign in to warn others too.";
}

export function getDisputeConfirmation(isSignedIn: boolean): string {
  const review = isSignedIn ? "Our moderators will review it." : "Sign in to have it reviewed.";
  return `No more warnings for this number. ${review}`;
}
