// PostgreSQL text cannot hold NUL, so no constant binding starts with it.
const PLACEHOLDER_PREFIX = '\0';

function compileStatement(db, buildQuery, paramNames) {
  const placeholders = Object.fromEntries(
    paramNames.map(name => [name, PLACEHOLDER_PREFIX + name]),
  );
  const { sql, bindings } = buildQuery(db, placeholders).toSQL();
  const bindingGetters = bindings.map(binding => {
    const paramName = paramNames.find(name => placeholders[name] === binding);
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
 * `buildQuery` runs once for each set of defined `params` and receives placeholders, so it may test whether a
 * parameter is undefined and bind it, but not read its value. The query's column names must be distinct.
 */
export function compileQuery(buildQuery) {
  const statements = new Map();

  return async function fetchRows(db, params) {
    const names = Object.keys(params).filter(
      name => params[name] !== undefined,
    );
    const key = names.join();
    if (!statements.has(key)) {
      statements.set(key, compileStatement(db, buildQuery, names));
    }
    const { sql, bindingGetters } = statements.get(key);
    const bindings = bindingGetters.map(getBinding => getBinding(params));
    const result = await db.raw(sql, bindings).options({ rowMode: 'array' });
    return convertRows(db, result);
  };
}
