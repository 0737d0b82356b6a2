function loadGateway(platform: 'ios' | 'android') {
  const levels = {system: 0.3, app: -1};
  jest.resetModules();
  jest.doMock('react-native', () => ({Platform: {OS: platform}}));
  jest.doMock('react-native-screen-brightness', () => ({
    getBrightness: async () => levels.system,
    setBrightness: async level => (levels.system = level),
    setAppBrightness: async level => (levels.app = level),
  }));
  return {levels, gateway: require('./brightnessGateway').brightnessGateway};
}

describe.each([
  ['ios', {system: 1, app: -1}],
  ['android', {system: 0.3, app: 1}],
] as const)('brightnessGateway on %s', (platform, maximizedLevels) => {
  it('raises the level that the platform allows', async () => {
    const {gateway, levels} = loadGateway(platform);

    await gateway.maximizeBrightness();

    expect(levels).toEqual(maximizedLevels);
  });

  it('restores the original level after overlapping calls', async () => {
    const {gateway, levels} = loadGateway(platform);

    await Promise.all([
      gateway.maximizeBrightness(),
      gateway.restoreBrightness(),
      gateway.maximizeBrightness(),
      gateway.restoreBrightness(),
    ]);

    expect(levels).toEqual({system: 0.3, app: -1});
  });
});
