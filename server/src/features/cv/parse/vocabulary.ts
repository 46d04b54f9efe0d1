import { STATES } from '@portal/domain/states';
import { createWordPattern } from './words';

export const ROLE_WORD = createWordPattern(`
  accountant administrator advis[eo]r agent agronomist aide ambassador analyst anchor apprentice
  architect artisan artist assistant associate attach[eé] attendant auditor baker banker barber
  barista barrister bartender bookkeeper bricklayer bursar buyer captain caregiver carpenter cashier
  caterer ceo cfo chairman chauffeur chef chemist cleaner clerk coach consultant controller coo cook
  co-?ordinator copywriter corper correspondent counsel counsell?or creator cto designer developer
  dietitian director dispatcher doctor driver economist editor educator electrician engineer
  enumerator estimator executive facilitator farmer fellow fitter foreman founder freelancer generalist
  geologist guard hairdresser head headmaster headmistress hostess housekeeper
  industrial\\s(?:training|attachment) inspector installer
  instructor intern internship journalist keeper lawyer lead leader lecturer librarian machinist
  manager marketer mason matron mechanic member mentor merchandiser microbiologist midwife
  mobili[sz]er nanny nurse nutritionist officer operative operator optometrist owner painter paralegal partner
  personnel pharmacist photographer physician physiotherapist planner plumber practitioner presenter
  president principal producer professor programmer promoter proprietor radiographer receptionist
  recruiter registrar rep reporter representative researcher rider sales\\s?(?:man|woman|person|girl|boy)
  scientist secretary solicitor specialist staff statistician steward storekeeper strategist student
  stylist superintendent supervisor surgeon surveyor tailor teacher technician technologist teller
  tester therapist trainee trainer treasurer tutor typist underwriter volunteer vp waiter waitress
  welder worker writer
`);

export const SCHOOL_WORD = createWordPattern(`
  academy college [eé]cole institut[eo]? polytechnic poly schools? seminary universi\\p{L}+ varsity
  unilag uniben unilorin uniport unical unijos unizik lasu lautech futa futo yabatech oau unn
`);

export const ORGANIZATION_WORD = createWordPattern(`
  academy agency airlines? associates association authority bank board breweries bureau cent(?:re|er)
  chambers church clinic co college commission company concepts? consult corp corporation council
  enterprises? farms? foods foundation government group holdings hospital hotels? inc industries
  initiative institute international labs? limited llc llp ltd mills ministry motors nig
  organi[sz]ation partners pharmacy plc polytechnic resources restaurant schools? secretariat
  services solutions sons stores studios? suites supermarket systems technologies university ventures
`);

/** Words that name a part of a company, as in "Head, Human Resources". */
export const DEPARTMENT_WORD = createWordPattern(`
  accounts? admin administration affairs and assurance audit banking brand business care commercial communications
  compliance contract control corporate credit customer department development digital division engineering
  finance hr human ict internal it legal logistics maintenance management marketing nysc operations payments
  planning procurement product production projects? quality relations research resources retail risk sales
  service siwes strategy supply chain support tax technical training treasury unit
  north south east west central region zone
`);

/** A verb in the past tense, which starts a duty. Names such as United and Ahmed are excepted. */
export const DUTY_START =
  /^(?:(?!United|Allied|Integrated|Chartered|Registered|Certified|Licensed|Advanced|Consolidated|Associated|Ahmed|M[ou]hamm?ed|Blessed|Redeemed|Sacred|Applied)\p{L}{3,}ed|Led|Built|Ran|Won|Wrote|Taught|Sold|Drove|Kept|Oversaw|Responsible) /u;

export const JOB_SUBHEADING =
  /^(?:key |major |selected )?(?:achievements?|accomplishments|projects|highlights|tools|technologies|skills acquired)$/i;

export const NYSC = /\bN\.?Y\.?S\.?C\b|national youth service/i;

const STATE_NAMES = STATES.values.map((state) =>
  STATES.getLabel(state).replace(' (FCT)', '').replace(' ', '[\\s-]'),
);

/** States, and the other words that end a place. */
export const PLACE_WORD = createWordPattern(`
  ${STATE_NAMES.join(' ')} state nigeria fct remote hybrid on-?site usa uk ghana
`);
