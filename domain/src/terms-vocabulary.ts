/** Each line lists forms that mean the same. Plurals need no entry. */
export const SYNONYM_GROUPS = `
hr, human resources, human capital
receptionist, front desk, frontdesk, front desk officer
storekeeper, store keeper, store officer
bookkeeper, book keeper
housekeeper, house keeper, housekeeping, house keeping
househelp, house help, housemaid, maid
gateman, gate man, gatekeeper
salesperson, sales person, salesman, sales man, saleswoman
sales attendant, shop attendant, store attendant, sales girl, salesgirl, sales boy
veterinarian, vet, vet doctor, veterinary doctor
agriculture, agricultural, agric
telesales, tele sales, telemarketer, telemarketing, tele marketer
customer service, customer care, customer support, client service
pa, personal assistant
bdm, business development manager
bdo, business development officer
bde, business development executive
dsa, direct sales agent
ceo, chief executive officer
coo, chief operating officer, chief operations officer
cfo, chief financial officer, chief finance officer
cto, chief technology officer, chief technical officer
gm, general manager
md, managing director
bizdev, business development, business developer
qa, quality assurance
qc, quality control
qs, quantity surveyor
hse, qhse, ehs, hsse, health and safety
m&e, monitoring and evaluation
f&b, food and beverage
r&d, research and development
l&d, learning and development
pr, public relations
it, ict, information technology
ai, artificial intelligence
ml, machine learning
seo, search engine optimisation, search engine optimization
uiux, ui ux, ux ui
frontend, front end
backend, back end
fullstack, full stack
devops, dev ops
helpdesk, help desk
dataentry, data entry
socialmedia, social media
cybersecurity, cyber security
software developer, software engineer, programmer
.net, dotnet, dot net
c#, csharp, c sharp
c++, cpp
javascript, js
node, nodejs
react, reactjs
vue, vuejs
ecommerce, e commerce
copywriter, copy writer
hairstylist, hair stylist, hairdresser, hair dresser
dispatch rider, delivery rider, bike rider, motorcycle rider
driver, chauffeur
security guard, security man
waiter, waitress
cook, chef
teacher, tutor
lawyer, solicitor, barrister, attorney, legal officer, legal counsel, legal practitioner
doctor, physician, medical doctor, medical officer
chew, community health extension worker
nysc, corper, corps member, corp member, youth corper
intern, internship
farm, farming
mathematics, maths
business, biz
account, acct
school, sch
mechanical, mech
electrical, elec, elect
management, mgt, mgmt
marketing, mktg, mkt
associate, assoc
coordinator, coord
supervisor, supv
department, dept
government, govt
graduate, grad
primary, pry
rn, registered nurse
ea, executive assistant
va, virtual assistant
csr, customer service representative
smm, social media manager
callcentre, call centre, contact centre
medical, med
laboratory, lab
representative, rep
assistant, asst
manager, mgr
executive, exec
engineer, engr
developer, dev
operations, ops
senior, snr, sr
junior, jnr, jr
admin, administrative, administration, administrator
centre, center
programme, program
fibre, fiber
counsellor, counselor
fulfilment, fulfillment
licence, license
remote, work from home, wfh
onsite, on site
fulltime, full time
parttime, part time
abuja, fct, abj, federal capital territory
ph, phc, port harcourt, portharcourt
vi, victoria island
sagamu, shagamu
somolu, shomolu
osogbo, oshogbo
nasarawa, nassarawa
2, ii
`
  .trim()
  .split('\n')
  .map((line) => line.split(', '));

/** A keyword that names a field also finds those who work in it, but not the reverse. */
export const OCCUPATIONS_BY_FIELD = new Map(
  Object.entries({
    accounting: 'accountant',
    analysis: 'analyst',
    architecture: 'architect',
    audit: 'auditor',
    baking: 'baker',
    cleaning: 'cleaner',
    cooking: 'cook',
    creation: 'creator',
    design: 'designer',
    driving: 'driver',
    editing: 'editor',
    engineering: 'engineer',
    management: 'manager',
    marketing: 'marketer',
    nursing: 'nurse',
    pharmacy: 'pharmacist',
    photography: 'photographer',
    plumbing: 'plumber',
    programming: 'programmer',
    recruitment: 'recruiter',
    surveying: 'surveyor',
    tailoring: 'tailor',
    teaching: 'teacher',
    welding: 'welder',
    writing: 'writer',
  }),
);

/** Words that are neither indexed nor searched. */
export const STOP_WORDS = new Set('a an and as at for in of or the to with'.split(' '));

/** Words that describe the search and not the work, as in "latest driver jobs near me". */
export const FILLER_WORDS = new Set(
  `job jobs vacancy vacancies role roles position positions opening openings opportunity
  opportunities work needed wanted hiring urgent urgently latest available near nearby around me
  nigeria`.split(/\s+/),
);

/** Words that are never read as half-typed: "Excel" is not the start of "excellent". */
export const COMPLETE_WORDS = new Set(
  `excel java word sage sap rust swift scala access pos art bar bus car van spa tax law gas oil
  ngo flutter male media product`.split(/\s+/),
);
