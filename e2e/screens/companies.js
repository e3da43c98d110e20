const { addMember, createAdmin, signInToDemo } = require('../support');
const { API_URL } = require('../support/addresses');

const DEMO_FIRST_NAMES = { admin: 'dana', manager: 'elena', employee: 'marcus' };
const NAME_KEY_PATTERN = /^(name|title|jobTitle|(project|customer|site|material|asset)Name)$/;

const signInAsDemoRole = async (role) => ({ account: await signInToDemo(DEMO_FIRST_NAMES[role]) });

async function createEmptyCompany(role) {
  const admin = await createAdmin({ name: 'Dana Whitfield', companyName: 'Northgate Construction' });
  return { admin, account: role === 'admin' ? admin : await addMember(admin, role, 'Marcus Reid') };
}

/** A `JSON.parse` reviver. Each name keeps its first word, by which the steps find it. */
function lengthenName(key, value) {
  if (typeof value !== 'string' || !NAME_KEY_PATTERN.test(key)) return value;
  const isPerson = 'role' in this || 'memberId' in this;
  return isPerson && key === 'name'
    ? `${value.replace(' ', '-Maximiliana ')} Featherstonehaugh-Cholmondeley`
    : `${value} for the Northumberland Interdisciplinary Redevelopment Partnership`;
}

async function lengthenResponses(device) {
  await device.page.route(`${API_URL}/**`, async (route) => {
    try {
      const response = await route.fetch();
      const isJson = response.headers()['content-type']?.includes('json');
      const json = isJson ? JSON.parse(await response.text(), lengthenName) : undefined;
      await route.fulfill({ response, json });
    } catch (error) {
      // A poll can still be under way when its device closes.
      if (!/closed|disposed|ended/.test(error.message)) throw error;
    }
  });
  await device.restart();
}

/** `signIn(role)` returns `{ account, admin }`. Only the empty company, which steps may change, has `admin`. */
const COMPANIES = {
  demo: { signIn: signInAsDemoRole },
  long: { signIn: signInAsDemoRole, prepareDevice: lengthenResponses },
  empty: { signIn: createEmptyCompany },
};

module.exports = { COMPANIES };
