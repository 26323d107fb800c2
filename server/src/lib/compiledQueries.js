// PostgreSQL text cannot hold NUL, so no constant binding starts with it.
const PLACEHOLDER_PREFIX = '\0';
const STATIC_VALUES = [undefined, null, true, false];

/** `template` holds the values of the static parameters, and a placeholder for each of the others. */
function compileStatement(db, buildQuery, template) {
  const { sql, bindings } = buildQuery(db, template).toSQL();
  const bindingGetters = bindings.map(binding => {
    const paramName = Object.keys(template).find(
      name => binding === PLACEHOLDER_PREFIX + name,
    );
    return paramName ? params => params[paramName] : () => binding;
  });
  return { sql, bindingGetters };
}

function convertRows(db, { fields, rows }) {
  // postProcessResponse converts the column names to camelCase.
  const keys = Object.keys(
    db.client.postProcessResponse(
      Object.fromEntries(fields.map(field => [field.name, null])),
    ),
  );
  // Copies of one object share its layout, which V8 reads and spreads much faster than objects grown key by key.
  const emptyRow = Object.fromEntries(keys.map(key => [key, null]));
  return rows.map(values => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

/**
 * Returns `fetchRows(db, params)`, which runs the query of `buildQuery(db, params)` without rebuilding its SQL.
 * The query's column names must be distinct.
 *
 * A parameter is static if it is undefined, null or boolean, or is listed in `staticParamNames`. `buildQuery` runs
 * once for each combination of static values, so list only parameters that have few values. For any other parameter
 * it receives a placeholder, which it may bind but not read.
 */
export function compileQuery(buildQuery, { staticParamNames = [] } = {}) {
  const statements = new Map();

  function buildTemplate(params) {
    const template = {};
    for (const [name, value] of Object.entries(params)) {
      const isStatic =
        STATIC_VALUES.includes(value) || staticParamNames.includes(name);
      template[name] = isStatic ? value : PLACEHOLDER_PREFIX + name;
    }
    return template;
  }

  return async function fetchRows(db, params) {
    const template = buildTemplate(params);
    const key = JSON.stringify(template);
    if (!statements.has(key)) {
      statements.set(key, compileStatement(db, buildQuery, template));
    }
    const { sql, bindingGetters } = statements.get(key);
    const bindings = bindingGetters.map(getBinding => getBinding(params));
    const result = await db.raw(sql, bindings).options({ rowMode: 'array' });
    return convertRows(db, result);
  };
}

function convertJsonRows(db, jsonRows) {
  const rows = db.client.postProcessResponse(jsonRows);
  for (const row of rows) {
    for (const key of Object.keys(row)) {
      if (key.endsWith('At') && row[key] !== null) {
        row[key] = new Date(row[key]);
      }
    }
  }
  return rows;
}

function mapValues(object, callback) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, callback(value)]),
  );
}

/**
 * Like `compileQuery`, but runs several queries as one statement: `buildQueries` returns `{ [name]: query }`, and
 * the result is `{ [name]: rows }`. The rows are transferred as JSON, so a timestamp becomes a Date only if the name
 * of its column ends in "At".
 */
export function compileQueries(buildQueries, options) {
  const fetchRows = compileQuery(
    (db, params) =>
      db.select(
        mapValues(buildQueries(db, params), query =>
          db.raw('to_json(ARRAY(SELECT result_row FROM ? AS result_row))', [
            query,
          ]),
        ),
      ),
    options,
  );
  return async function fetchResults(db, params) {
    const [results] = await fetchRows(db, params);
    return mapValues(results, jsonRows => convertJsonRows(db, jsonRows));
  };
}
