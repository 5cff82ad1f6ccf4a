/**
 * Each area has `paths`, with one URL for each of its screens, and `states`: a URL followed by the
 * buttons that lead from it to a dialog or an error. All are valid with `fixtures/backup-v2.json`.
 */
exports.AREAS = {
  app: require('./app'),
  schedule: require('./schedule'),
  pay: require('./pay'),
  seaService: require('./seaService'),
  sharing: require('./sharing'),
};

exports.SCREEN_PATHS = Object.values(exports.AREAS).flatMap(({ paths }) => paths);
