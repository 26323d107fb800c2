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
