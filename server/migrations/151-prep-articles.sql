insert into prep_articles ("order", title, summary, body, checklist) values

(10, 'How to spot a job scam', 'The signs to look for before you spend one naira on transport.',
$$A genuine employer pays you. You never pay them: not for a form, a medical, training, a uniform or an ID card. If money comes up, stop.

# The invitation you did not apply for
A common trick is a text that invites you to a "job briefing" or "work chat". It has a reference number and an address, but no company name and no job title. At the venue you hear a talk about wealth, and then you are asked to pay to register or to buy products. The message will not mention money. The demand comes once you are in the room.

# Other warning signs
- You get an offer with no interview, or the pay is far above normal for the work.
- Someone offers to sell you a "slot" in a ministry, a bank or an oil company.
- A famous company writes from a free e-mail address, or from one that is spelt slightly wrong.
- You earn a little for liking videos or rating products, then must deposit money to unlock more.
- You must decide today, and tell nobody.

# Check in five minutes
1. Look for the name in the public search of the Corporate Affairs Commission (CAC). Registration shows only that the company exists. Anyone can borrow its name.
2. Find the company's phone number yourself, and ask whether they sent the invitation.
3. Search online for the venue's address and the sender's number with the word "scam".

# If you have already paid
Call your bank at once and report the transfer as fraud. Keep the messages, the receipt and the account number, and report to the police or the EFCC. Report the job or the message here too, so that others can be warned. Do not pay anyone who promises to get your money back.$$,
$$I applied for this job, or I know how they found me
The message names the company and the job
I confirmed it through a number that I found myself
I searched for the venue's address online
Nobody has asked me for money, airtime, my BVN, a PIN or a code$$),

(20, 'Write a CV with no work experience', 'You have done more than you think. Here is how to show it.',
$$An employer who hires at entry level does not expect years of work. They want proof that you turn up, learn and finish things.

# What counts as experience
- SIWES, industrial training and teaching practice
- Your NYSC place of primary assignment
- Helping in a family shop, on a farm or at a POS stand
- Selling online, giving lessons, sewing, baking or repairs
- A duty in a student association, church, mosque or community group

Write each one like a job: the role, the place, the dates, and two or three things that you did.

# Say what you did, with a number
**Weak:** Helped my aunt in her shop.
**Strong:** Served about 60 customers a day, kept the stock book, and balanced cash and transfers each evening.

**Weak:** Class representative.
**Strong:** Collected and accounted for the dues of 140 students for two sessions.

Use only numbers that you can explain at an interview.

# Open with a short summary
Say who you are, what you can do and what work you want. For example: "HND Accountancy graduate with a year of bookkeeping at a private school during NYSC. I use Excel for fee records and bank reconciliation. Looking for an accounts assistant role in Ibadan."

# Keep it to one page
Put your education next, newest first. Add your final project if it relates to the job. Then list skills that can be tested, such as Excel, driving or spoken Hausa. Everyone writes "hardworking", so it tells the reader nothing.$$,
$$List everything I have done, paid or not
Write two or three lines for each, starting with a verb
Add at least three true numbers
Write a summary of two or three sentences
List at least three skills that can be tested
Ask someone to check my spelling$$),

(30, 'What to cut from your CV', 'Make room for the things that get you shortlisted.',
$$A recruiter with 150 applications looks at the top half of your first page, then decides whether to read on. Many CVs spend that space on personal data.

# Take these out
- The heading "Curriculum Vitae". Your name is the heading.
- Date of birth, sex, religion, marital status, state of origin and LGA. If an employer needs one of them, as government agencies often do, their form will ask.
- Your house number and street. "Yaba, Lagos" is enough.
- Your NIN, BVN, bank details and next of kin. These help fraudsters.
- Primary school, unless it is your highest qualification.
- Hobbies such as "reading and meeting people".
- Referees' phone numbers. Give them when you are asked.

# Use this order
1. Name, phone number, e-mail address and town
2. A summary of two or three sentences
3. Experience, newest first
4. Education and NYSC status
5. Skills and certifications

# Make it easy to open
Two pages are enough for most people. Use one plain typeface and ordinary headings. Send a PDF unless the advert asks for Word, and never a photograph of a printed page. Name the file after yourself, such as "Amina Bello CV".

Use an e-mail address made from your name, and a phone number that you answer. One wrong digit can cost you the interview, so dial it from another phone to be sure.$$,
$$My name and contact details are at the top
I removed my personal data and ID numbers
My newest experience comes first
It fits on two pages or fewer
I tested the phone number and the e-mail address
The file is a PDF with my name on it$$),

(40, 'Fit your application to the job', 'Ten minutes of tailoring, and a cover note that gets read.',
$$Five careful applications usually do better than fifty identical ones, and they cost less data.

# Read the advert twice
Separate what the employer must have from what would be nice. A licence, a location or completed NYSC is usually firm. Years of experience often bend a little. If you meet the firm points and most of the rest, apply.

# Adjust your resume
Keep one resume for each kind of work that you want. On your dashboard you can duplicate a resume and change the copy.
- Name the kind of role in your summary.
- Move your most relevant results to the top of each job.
- Where it is true, use the advert's own words. If they say "inventory control" and you wrote "store records", use theirs.

# Write four sentences
A cover note needs the role, your best proof, a practical point and a close. For example:

"I am applying to be your storekeeper in Ota. For two years I have run a store of 900 items at a paint factory, where I cut stock differences by half with weekly counts. I live in Sango and can start after two weeks' notice. I would be glad to come in and talk."

Do not beg, and do not offer to take "any available position". Show what you can do for them.

# Before you send
Check the company's name, especially if you reused an older note. Answer every question truthfully. Apply early, because many employers start to shortlist before the deadline.$$,
$$Pick out the three main requirements
Show proof of each one in my resume
Change my summary to suit the role
Write a cover note of about four sentences
Check the company name and the job title$$),

(50, 'Make your NYSC year count', 'A plan from camp to passing out.',
$$The service year is twelve months of real experience, if you treat it that way. Many graduate employers ask for a discharge certificate, an exemption certificate or an exclusion letter, so keep yours safe. Rules change, so confirm details on the official NYSC portal or with your Local Government Inspector.

# The first three months
Ask your place of primary assignment (PPA) for a duty close to the career that you want. If you studied accounting and were posted to a school, offer to help the bursar as well as teach. Start a note on your phone, and each month write down what you did, with numbers.

# The middle of the year
Choose one skill or professional exam and finish it. One completed course with a project to show is worth more than five that you started. Take a real duty in your Community Development Service group, such as its accounts or a project. Save a little each month for transport to interviews.

# The last three months
Start to apply, because graduate recruitment can take months. State your passing-out month on your CV. Ask your supervisor for a reference letter while they still see you every day. If you want to be retained, ask directly, and get the answer in writing.

# On your CV
Lead with the work: "Mathematics Teacher (NYSC), Government Secondary School, Keffi". Then give results: "Taught 180 students in four classes and ran a weekly WAEC revision club."

When you search here, use the NYSC filter to find employers who accept corps members. Never pay anyone who promises to arrange a posting.$$,
$$Ask my PPA for a duty related to my career
Write down my results every month
Finish one course or professional exam
Start to apply three months before passing out
Get a reference letter from my supervisor
Scan my certificate as soon as I collect it$$),

(60, 'Pass the aptitude test', 'What banks and graduate schemes test, and a two-week plan.',
$$Most tests have three parts: numbers, words and patterns. The mathematics is at secondary-school level. What defeats people is the clock, which often allows a minute a question or less.

# Numbers
Revise percentages, ratios, averages, speed, work rates and reading tables.

**Try this:** A bag of rice rises from ₦80,000 to ₦92,000. What is the percentage increase?
The rise is ₦12,000. Divide by the old price, not the new one: 12 ÷ 80 = 15%.

**And this:** Ada does a task in 6 hours and Musa in 3. How long do they take together?
In one hour they do 1/6 + 1/3 = 1/2 of it, so they need 2 hours.

# Words
You read a passage, then mark statements as true, false or "cannot say". Use only the passage, even when you know more about the subject.

# Patterns
Check one thing at a time: the number of shapes, their position, their rotation, their shading.

# Two weeks to prepare
1. On day one, take a timed practice test to find your weakest part.
2. For ten days, practise for 40 minutes, mostly on that part. Work out the cause of each wrong answer.
3. Take two more full tests, then rest on the last day.

# On the day
Ask whether calculators are allowed and whether wrong answers lose marks. If they do not, answer everything. Skip a hard question and return if the test lets you. For an online test, charge your device and have a second network ready. Do not buy "leaked answers": the sellers are often fraudsters, and employers may test you again in person.$$,
$$Find out the test's parts and time limit
Take one timed practice test
Revise percentages, ratios and tables
Review every wrong answer
Ask about calculators and negative marking
Arrange power, backup data and my ID$$),

(70, 'Answer the common interview questions', 'Five questions that nearly always come up.',
$$Prepare points, not speeches, and practise them aloud. A voice note on your phone will show you where you ramble.

# "Can we meet you?"
This means "tell us about yourself". They do not want your home town or your position in the family. In one minute, say what you do now, one or two things that you have achieved, and why this job is your next step.

# "What do you know about us?"
Know what they sell, who buys it and who competes with them. If you can, visit a branch or try the product, and mention something that you noticed.

# "Tell us about a time when…"
Give the situation, what you did and the result. For example: "A customer's transfer failed and she was debited. I took her aside, logged the complaint and called her each day until it was reversed. She later brought her sister to us."

Prepare four true stories: a problem that you solved, a difficult person, a mistake that you corrected and a tight deadline.

# "What is your weakness?"
Name a real one that is not central to the job, and say what you are doing about it. "I was nervous about speaking to groups, so I now give our weekly report."

# "Why did you leave?"
Be brief, and do not attack your old employer, even if they owed you salary. "The company had trouble paying staff, and I am looking for somewhere to stay and grow" is enough.

# Your turn
Always ask something. "What would you want me to achieve in the first three months?" and "When should I expect to hear from you?" work anywhere.$$,
$$Record a one-minute introduction and listen to it
Learn what the company sells and who buys it
Prepare four true stories
Decide how to explain any gap or move
Write down two questions to ask$$),

(80, 'Interview day: arrive ready and safe', 'Transport, documents, dress and personal safety.',
$$Most of what goes wrong on the day can be prevented the evening before.

# The day before
Confirm the address, a landmark, the time and the name of the person to ask for. Work out your route and a second one. In Lagos, Abuja or Port Harcourt, add an hour for traffic, and more if it may rain. Keep some cash for the fare in case transfers fail.

Put two copies of your CV, photocopies of your certificates, an ID card and a pen in a waterproof file. Take originals only if they asked for them, and bring them home again.

# What to wear
For a bank, a law firm or a head office, wear a suit or similar formal clothes. For most other places, a plain ironed shirt or blouse and clean shoes will do. For a factory or a site, wear closed, flat shoes.

# Stay safe
- Send the address and the contact's number to someone you trust, and agree on a time to call them.
- Do not go to a hotel room, a private flat or a lonely place.
- Be wary if the venue changes at the last minute, or if a stranger is sent to pick you up at a bus stop.
- Leave if you are asked for money or sexual favours, or if anything feels wrong. You owe nobody an explanation.

In an emergency, call 112.

# When you arrive
Aim to be 15 to 30 minutes early. Be polite to the security guard and the receptionist, as they may be asked about you. If you will be late, call before the time, apologise once and say when you will arrive.$$,
$$Confirm the address, the time and the contact
Plan two routes and keep cash for the fare
Pack my CV, photocopies, ID and a pen
Iron my clothes and charge my phone
Tell someone where I am going and when I will call$$),

(90, 'Phone and video interviews on a poor network', 'Plan for the light and the data, so that you can think about the questions.',
$$Interviewers know that networks fail. What they notice is whether you planned for it.

# Test the day before
Install the meeting app and call a friend from the same spot at the same hour. Video can use a gigabyte or more in an hour, so buy more than you expect to need. Put data on a second network too, or arrange to use someone's hotspot.

Charge your phone and a power bank whenever there is light. If the interviewer is abroad, confirm the time zone. Nigeria is on West Africa Time, one hour ahead of GMT all year.

# Set up
- Face a window, with a plain wall behind you.
- Stand the phone on books at eye level. Do not hold it.
- Use earphones, and sit as far from any generator as you can.
- Tell the people at home, and pause downloads and updates.
- Check that the app shows your real name.

Keep your CV and three key points on paper, so that you need not leave the call to read them.

# Agree on a fallback
Join five minutes early, and say: "If my connection drops I will rejoin at once. If that fails, may I call your phone?" When the sound breaks up, ask to turn off your video. When you miss a question, ask for it again. Do not guess.

# The surprise call
If a recruiter rings while you are in a bus or a market, it is fine to say: "Thank you for calling. It is noisy here. May I call you back in 20 minutes?" Then call on time.$$,
$$Install the app and make a test call
Buy data on two networks
Charge my phone and a power bank
Choose a quiet spot with light on my face
Save the interviewer's phone number
Put my notes on paper$$),

(100, 'How to talk about pay', 'Know your number before they ask for it.',
$$"What is your salary expectation?" often comes in the first call. "Anything you can offer" is the answer that costs you most.

# Find the going rate
Search here for the same job in the same state, and note the pay in five adverts. Ask people in the field what someone at your level should expect. The national minimum wage was set at ₦70,000 a month in 2024, though some employers, including very small ones, are exempt.

# Work out your lowest figure
Add up transport, food at work, data, rent and what you must send home. Distance matters. A job that pays ₦180,000 and costs ₦3,500 a day in fares leaves ₦103,000 after 22 working days. One that pays ₦150,000 and costs ₦1,000 a day leaves ₦128,000.

# Gross is not take-home
Pay on this board is gross, by the month. Tax and pension come out of it. Under the contributory pension scheme you pay at least 8% of your pensionable pay, and the employer adds at least 10%. Always ask: "What will reach my account each month?"

# What to say
First try: "What range have you set for this role?" If they want your figure, give a range whose bottom you would be happy with: "From similar roles, I am looking at ₦220,000 to ₦260,000 gross a month."

When the offer comes, thank them and ask once, with a reason: "I would like to join. Since I already use your accounting software, can you do ₦240,000?" If the figure is fixed, ask about health cover (HMO), transport, remote days or a review after probation. Never lie about your present pay, as they may ask for a payslip.$$,
$$Note the pay in five similar adverts
Work out my monthly transport cost
Decide the lowest take-home pay that I can accept
Practise saying my range aloud
Ask about take-home pay, pension and HMO$$),

(110, 'Check an offer before you sign', 'Probation, bonds, guarantors and other small print.',
$$Do not resign or move to another town on a spoken promise. Ask for a signed letter, and for a day or two to read it. This is general guidance. For advice on your own case, ask a lawyer or the labour office in your state.

# The letter should state
- The employer's name, your job title, your place of work and your start date
- Gross pay, what it is made up of, and the pay day
- Working hours, weekend duty and leave
- The length of probation, and the pay during it
- The notice that each side must give

# Who employs you?
Many people who work in banks, telecoms and factories are employed by an outsourcing firm. That can be a fair start, but the pay, benefits and promotion differ from those of direct staff. Know which you will be.

# Read these twice
**Training bond.** You agree to stay for a period or repay a sum. Check the sum, the period, and whether the sum falls as time passes.

**Targets.** Ask how much of the pay is fixed, and what happens in a month when you miss the target.

**Deductions.** Ask whether shortages, breakages or lateness come out of your pay.

**Guarantors.** They may have to pay for losses that you cause. Let them read the whole form.

**Original certificates.** Show them, and hand over copies. An employer who keeps your originals makes it hard for you to leave.

# Ask someone who works there
One question tells you a lot: "Is salary paid on time?" Once you accept, keep your own signed copy, and give your present employer proper notice in writing.$$,
$$I have a signed offer letter
The title and the pay match what we agreed
I know my probation and notice periods
I understand any bond, target or deduction
I asked whether salary is paid on time
I kept a copy, and all my original certificates$$),

(120, 'Find good work without a degree', 'Turn a trade, an SSCE or an OND into proof that employers trust.',
$$Drivers, technicians, cooks, tailors, sales staff and machine operators are hired for what they can do and for whether they can be trusted. Your task is to prove both.

# Write your apprenticeship as a job
Years with a master are experience. For example: "Apprentice, then technician, Emeka Cooling Works, Aba, 2021 to 2025. Installed and serviced about 15 air conditioners a week. Trained two juniors." Name the machines, vehicles and tools that you can handle, and the languages that you speak.

# Show the work
Keep ten clear photographs of finished jobs in one album on your phone. Ask two customers, or your former master, whether an employer may call them.

# Get the paper that your trade respects
- Artisans can take the Trade Test of the Federal Ministry of Labour and Employment, or a NABTEB examination.
- Drivers and riders need a valid licence of the right class.
- Sites and factories often ask for basic safety (HSE) training.

Read ten adverts for the job that you want before you pay for any course, and choose the certificate that they name. Ask the Industrial Training Fund or the National Directorate of Employment in your state what training they are running.

# Prepare your guarantors
Jobs that involve cash, goods, vehicles or homes usually need two guarantors. Ask them now, so that you can start as soon as you are chosen.

# Search by what you do
Search for "welder" or "dispatch rider", and use the qualification filter to hide jobs that need a degree. Look on the map for work near home, because fares can take a large part of the pay.$$,
$$Write my apprenticeship or business as experience
List the tools and machines that I can use
Collect ten photographs of my work
Check that my licence or certificate is valid
Ask two people to be my guarantors$$),

(130, 'Get your documents and referees ready', 'Do it now, so that an offer never waits on paperwork.',
$$An employer may give you only a few days to bring your documents. Some of them take weeks to obtain.

# What is usually asked for
- WAEC, NECO or NABTEB certificate
- Degree, HND, OND or NCE certificate, or a statement of result
- NYSC discharge certificate, exemption certificate or exclusion letter
- Birth certificate or declaration of age
- A government ID and recent passport photographs
- A current licence, if your profession needs one

Some employers do not accept an old statement of result. If your certificate is still at your school, start to collect it now.

# Check that they agree
Compare your name and date of birth on every document. If they differ, ask the body that issued the wrong one how to correct it. A change of name usually needs an affidavit and a newspaper notice. Never alter a document or your age. Employers verify them, sometimes years later.

# Keep copies
Scan each one flat, in daylight, as a PDF. Store the scans somewhere that you can reach if your phone is lost. Give bank, pension and tax details only after you have accepted a written offer from an employer that you have checked. No employer needs your PIN or a code sent to your phone.

# Choose referees who know your work
A supervisor who can describe what you did is more useful than an important person who hardly knows you. Ask first, and confirm their title, phone number and e-mail address. When you reach a final interview, tell them about the job so that they expect the call.$$,
$$Collect any certificate that is still at my school
Compare my name and date of birth on every document
Scan everything and keep a backup
Take new passport photographs
Ask two referees for their permission$$),

(140, 'Remote work and offers from abroad', 'Tell a real opportunity from an expensive or dangerous one.',
$$Remote jobs attract many applicants, and offers from abroad attract many fraudsters. Both reward careful checking.

# Before you apply for remote work
Check that the employer hires people who live in Nigeria, and what the hours are in your time. Show that you can work without supervision: clear writing, and two or three samples of finished work. Be ready to say how you will stay online, such as an inverter, a second network or a workspace nearby.

# Count the cost
Take power, data and equipment out of the pay before you compare it with an office job. Ask whether you will be an employee or a contractor. A contractor usually handles their own tax, pension and health cover. Agree in writing on the currency, the pay day and who bears transfer charges.

A short test is normal. A week of unpaid work is not. Never pay for equipment to be shipped to you, and never receive and forward money for an employer through your own account.

# A job in another country
- Contact the employer yourself, through details that you found yourself.
- Read the visa rules on that country's government website. A visitor's visa does not normally allow work.
- Ask the Federal Ministry of Labour and Employment whether the agent holds a recruiter's licence.
- Read the contract before you travel, and leave a copy with your family.
- Keep your passport in your own hands.

"Travel now and pay us back from your salary" is a common way into forced labour. If you suspect trafficking, contact NAPTIP, the national agency against it.$$,
$$Confirm that the employer hires from Nigeria
Prepare two or three samples of my work
Work out my monthly cost of power and data
Get the pay, the currency and the hours in writing
Verify any agent, employer and visa myself$$),

(150, 'Follow up, and keep going', 'What to do about silence and rejection.',
$$A search often takes months, and many applications get no answer. Silence usually says more about the number of applicants than about you.

# Follow up once
Send a short thank-you within a day of an interview. If the date that they gave has passed, or two weeks have gone by since you applied, send one message in working hours:

"Good morning. I applied for the cashier role on 3 March and I am still very interested. Please, is there any update, or anything more that you need from me?"

Then move on. Keep applying until you have a signed offer.

# Find where it stops
**No interviews after 20 careful applications?** Look again at your resume, and at whether the jobs match your level.

**Tests but no interviews?** Practise against the clock.

**Interviews but no offers?** Rehearse with a friend who will be honest, and ask an interviewer for one thing to improve.

# Have a weekly routine
Set a job alert, so that you need not spend data on the same search every day. Choose a target that you control, such as five good applications and two conversations a week. Tell former classmates, colleagues and neighbours exactly what you want. "A front desk job around Wuse" is easier to remember than "anything".

# Look after yourself
Lessons, volunteering or a small trade bring structure, and give you something recent for your CV. Take a full day off each week. If low mood lasts for weeks, or affects your sleep or appetite, talk to someone you trust or to a health worker.$$,
$$Set a job alert
Choose my weekly target
Tell five people exactly what work I want
Follow up once on applications older than two weeks
Review my results after every 20 applications$$);
