const EMULATOR_VARIABLES = [
  'FIREBASE_AUTH_EMULATOR_HOST',
  'FIRESTORE_EMULATOR_HOST',
];

/** Says what a command will act on. Throws if `environment` mixes emulated and real services. */
export function describeTarget(
  projectId: string,
  environment: Record<string, string | undefined>,
): string {
  const unsetVariables = EMULATOR_VARIABLES.filter(name => !environment[name]);
  if (unsetVariables.length === 0) {
    return `Project: ${projectId} (emulators)`;
  }
  const isAnyVariableSet = unsetVariables.length < EMULATOR_VARIABLES.length;
  if (isAnyVariableSet || projectId.startsWith('demo-')) {
    throw new Error(
      `${unsetVariables.join(' and ')} must be set to use project "${projectId}" on the emulators`,
    );
  }
  return `Project: ${projectId} (live)`;
}
