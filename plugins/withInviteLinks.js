/** The routes in app/ that the server's invite pages share. */
const PATH_PREFIXES = ['/join/', '/invite/'];

/** Claims the invite links of `serverUrl` as universal links and app links. Both require HTTPS. */
module.exports = function withInviteLinks(config, { serverUrl }) {
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol !== 'https:') return config;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
