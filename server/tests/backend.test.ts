// One server for all of these, because PGlite takes several seconds to create a database.
import './calls.cases';
import './signInPage.cases';
import './upkeep.cases';
