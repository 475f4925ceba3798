import { geocodeAddress } from '@embossa/server/services/geocoding/geocode.js';

const ADD_ZIP = 'End the address with its 5-digit ZIP code.';
const IN_LOS_ANGELES = 'The ZIP code 90012 is in Los Angeles, CA. Check it against the city.';

const matchFailure = (cause) =>
  expect.objectContaining({
    message: "We couldn't find that address",
    details: { fields: { address: cause } },
  });

test.each([
  ['24 beacon st boston ma 02108-1234', '24 beacon st, Boston, MA 02108'],
  ['12345 Research Blvd, Austin, TX 78759', '12345 Research Blvd, Austin, TX 78759'],
  ['9 Madison Ct 78704', '9 Madison Ct, Austin, TX 78704'],
  ['9 Madison Ct\n78704', '9 Madison Ct, Austin, TX 78704'],
  ['9 Madison Ct 78704 USA', '9 Madison Ct, Austin, TX 78704'],
  ['200 First St SW, Rochester, Minnesota 55905', '200 First St SW, Rochester, MN 55905'],
  ['1 First St NE, Washington, D.C. 20543', '1 First St NE, Washington, DC 20543'],
  ['1 First St NE, Washington D. C. 20543', '1 First St NE, Washington, DC 20543'],
  ['1 First St NE, Washington 20543', '1 First St NE, Washington, DC 20543'],
  ['12 Oak St St. Louis MO 63101', '12 Oak St, Saint Louis, MO 63101'],
  ['12 Oak St, Cañon City, CO 81212', '12 Oak St, Canon City, CO 81212'],
  ['12 Oak St, 78704 Austin, Texas', '12 Oak St, Austin, TX 78704'],
  ['12 Oak St, Austin, TX, ZIP code: 78704', '12 Oak St, Austin, TX 78704'],
  ['“12 Oak St, Austin TX７８７０４.”', '12 Oak St, Austin, TX 78704'],
  ['12 Oak St, South Gate 90280', '12 Oak St, South Gate, CA 90280'],
  ['12 Oak St, Marfa, TX', '12 Oak St, Marfa, TX 79843'],
  ['78704', 'Austin, TX 78704'],
])('%j resolves to %j', (text, expected) => {
  expect(geocodeAddress(text).address).toBe(expected);
});

test.each([
  ['12½ Oak St, Austin TX 78704', '12 1/2 Oak St, Austin, TX 78704'],
  ['12 Oak St N Las Vegas NV 89101', '12 Oak St N, Las Vegas, NV 89101'],
  ['100 Maryland Ave, NE 20002', '100 Maryland Ave, NE, Washington, DC 20002'],
  ['12 Oak St N.E. 68102', '12 Oak St N.E., Omaha, NE 68102'],
  ['9 Madison Ct 06443', '9 Madison Ct, Madison, CT 06443'],
  ['9 Old Madison Ct 78704', '9 Old Madison Ct, Austin, TX 78704'],
  ['9 OLD MADISON CT 78704', '9 OLD MADISON CT, Austin, TX 78704'],
  ['100 Texas 77002', '100 Texas, Houston, TX 77002'],
  ['12 Oak St, 2nd Fl, 33101', '12 Oak St, 2nd Fl, Miami, FL 33101'],
  ['Acme Title Co 80202', 'Acme Title Co, Denver, CO 80202'],
  ['University of Texas 78712', 'University of Texas, Austin, TX 78712'],
  ['Heart Hospital of Austin, TX 78756', 'Heart Hospital of Austin, Austin, TX 78756'],
  ['北京饭店 Austin TX 78704', '北京饭店, Austin, TX 78704'],
  ['12 Oak St, Austin, TX 78704 Apt 4', '12 Oak St, Apt 4, Austin, TX 78704'],
  ['12 Oak St, Austin, TX 78704, Dr Lee, MD', '12 Oak St, Dr Lee, MD, Austin, TX 78704'],
  ['12 Oak St, Austin, TX 78704, locker 12345', '12 Oak St, locker 12345, Austin, TX 78704'],
  ['12 Oak St 78704 gate code 12345', '12 Oak St, gate code 12345, Austin, TX 78704'],
  ['12 Oak St, West Lake Hills, TX 78746', '12 Oak St, West Lake Hills, Austin, TX 78746'],
])('%j keeps its whole street, as %j', (text, expected) => {
  expect(geocodeAddress(text).address).toBe(expected);
  expect(geocodeAddress(expected).address).toBe(expected);
});

test('a neighboring city stays in the address, while the ZIP code gives the location', () => {
  expect(geocodeAddress('12 Oak St, Round Rock, TX 78704')).toMatchObject({
    address: '12 Oak St, Round Rock, TX 78704',
    city: 'Austin',
  });
});

test.each([
  ['zzzz', ADD_ZIP],
  ['12345 Research Blvd', ADD_ZIP],
  ['9 Madison Ct', ADD_ZIP],
  ['12 Oak St West Lake Hills TX', ADD_ZIP],
  ['12 Oak St, Austin, TX, gate code 12345', ADD_ZIP],
  ['12 Oak St Suite 10001', ADD_ZIP],
  ['1400 Juniper St, Austin, TX', 'Austin, TX has several ZIP codes. Add the ZIP code.'],
  ['Apt 4, 12345-B Oak St, Austin, TX', 'Austin, TX has several ZIP codes. Add the ZIP code.'],
  ['24 Beacon St, Boston, MA 2108', 'A ZIP code has 5 digits, including any leading zero.'],
  ['12 Oak St 00000', "00000 isn't a US ZIP code that we know."],
  ['1400 Juniper St, Austin, TX 90012', IN_LOS_ANGELES],
  ['1400 Juniper Austin TX 90012', IN_LOS_ANGELES],
  ['1400 Juniper St TX 90012', IN_LOS_ANGELES],
  ['100 broadway new haven ct 90012', IN_LOS_ANGELES],
  ['100 Main Hartford CT 90012', IN_LOS_ANGELES],
  ['100 Dodge Omaha NE 90012', IN_LOS_ANGELES],
  ['1400 Juniper St, Autsin, TX 90012', IN_LOS_ANGELES],
  ['1400 Juniper St, 90012, Austin, TX', IN_LOS_ANGELES],
])('%j is not found: %s', (text, cause) => {
  expect(() => geocodeAddress(text)).toThrow(matchFailure(cause));
});

test.each(['78704', 'Austin, TX 78704', '1400 78704', 'Apt 4, 78704', 'P.O. Box 12, Austin 78704'])(
  '%j is not enough where a street is required',
  (text) => {
    expect(() => geocodeAddress(text, { requireStreet: true })).toThrow(
      matchFailure('Add the street or the name of the place.'),
    );
  },
);

test.each(["St. David's 78705", '12 Box Elder 78704', 'Space Needle 98109'])(
  '%j is enough where a street is required',
  (text) => {
    expect(geocodeAddress(text, { requireStreet: true }).zip).toBe(text.slice(-5));
  },
);
