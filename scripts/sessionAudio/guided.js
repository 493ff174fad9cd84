// One line at a time. The generator spreads them over the session, with equal silences between.
const lines = (text) => text.trim().split(/\n\s*/);

export const guidedScripts = {
  'come-to-your-senses': lines(`
    Stop for a moment, just as you are. You can keep your eyes open.
    Look around, and pick out three colors. Take your time over each one.
    Now listen. Find the nearest sound.
    And now the sound that is furthest away.
    Feel the ground under your feet, and the air on your hands.
    Is there a smell in the room, or a taste in your mouth?
    Take one full breath, and follow it to the end.
    You are here. Carry on when you are ready.`),

  'three-good-things': lines(`
    Sit back, and let your breathing settle. We are going to find three good things. Small ones count.
    First, think of something that you enjoyed lately. A taste, a view, or a few quiet moments.
    Go back to it. Where were you? What could you see?
    Second, think of someone who made your life a little easier.
    Picture them, and say thank you, in your own words.
    Third, think of something that you did, and are glad you did.
    Give yourself the credit that you would give a friend.
    If nothing came to mind today, that is all right. You still stopped to look.
    Choose one thing to take with you, and return to your day.`),

  'begin-the-day': lines(`
    Before the day gets going, sit down, and put both feet on the floor.
    Notice how you have arrived this morning. Rested or tired. Calm or hurried. Any answer will do.
    Find the place where your breath is easiest to feel, and stay there.
    Plans will turn up. Nod to each one, and come back to the breath.
    Now look ahead. Of everything today might hold, which one thing matters most to you?
    What is its very first step? Make it small enough to be easy.
    See yourself taking that step. Notice where you are, and what time it is.
    Choose one word for how you would like to meet the day. Patient, perhaps, or curious.
    Say your word silently, each time you breathe out.
    Stretch, look up, and begin.`),

  'desk-scan': lines(`
    Turn away from your work, and rest your hands in your lap. Lower your eyes, or let them shut.
    Feel your feet on the floor. Press them down for a moment, then stop pressing.
    Notice your legs, and the places where the chair holds you.
    Move up to your lower back. Shift a little, if it would like you to.
    Let your belly be soft, and feel it move as you breathe.
    Lift your shoulders toward your ears. And let them fall.
    Notice your wrists and your fingers. They have been busy. Let them be still.
    Feel your neck, balancing the weight of your head.
    Let your teeth part slightly. Let your tongue rest.
    Soften the small muscles around your eyes.
    Now feel the whole of you, sitting here and breathing.
    Open your eyes, and look at something far away, before you go back to work.`),

  'head-to-toe': lines(`
    Sit or lie down, and let your eyes shut if you like. We will travel slowly, from the head to the feet.
    You only need to notice. If any part is uncomfortable to stay with, skip it, and return to your breath.
    Begin at the top of your head. You may feel warmth, or tingling, or nothing at all.
    Come down to your forehead, and the space between your eyebrows.
    Notice your cheeks, your lips, and the hinge of your jaw.
    Feel the air pass through your throat.
    Spread your attention across both shoulders.
    Follow your arms down, past the elbows, to the wrists.
    Visit each finger in turn, from the thumbs outward.
    If your mind has wandered, you have just noticed. That is the whole skill. Come back to your chest.
    Feel your ribs widen, and narrow again.
    Move round to your back, and trace your spine from top to bottom.
    Rest with your belly for a few breaths.
    Notice your hips, and the weight that passes through them.
    Travel along your thighs, to your knees.
    Down through your shins, to your ankles.
    Feel your heels, the soles of your feet, and your toes.
    Now widen your attention, until it holds the whole body at once.
    Move your fingers and toes. Open your eyes, and take your time getting up.`),

  'deep-rest': lines(`
    Lie down somewhere safe and warm. For the next twenty minutes there is nothing to get done. It is fine to fall asleep.
    Make any small change that would leave you more comfortable. You can move again whenever you need to.
    Listen to the sounds outside the room. Then to the sounds inside it.
    Feel each place where your body touches the bed or the floor.
    Let your breath come and go by itself.
    Bring your attention to your left foot. The toes, the sole, and the heel.
    Move up through the left ankle, to the knee.
    The left thigh. Let the whole leg grow heavy.
    Cross over to your right foot. The toes, the sole, and the heel.
    Up through the right ankle, to the knee.
    The right thigh. Both legs are heavy now, and still.
    Feel your hips sink a little deeper.
    Notice your lower back. Let it be held.
    Your belly rises, and falls. Stay with it for a while.
    Thoughts will drift through. You do not have to follow them anywhere.
    Feel your chest, and your upper back, moving with each breath.
    Go to your left hand. The fingers, the palm, and the wrist.
    Up the left arm, to the shoulder. Let it go slack.
    Now your right hand. The fingers, the palm, and the wrist.
    Up the right arm, to the shoulder. Let it go slack.
    Your neck has nothing to hold up. Give the weight of your head away.
    Loosen your jaw, and your lips.
    Let your eyes rest in the dark. Let your forehead be smooth.
    Feel the whole body, from the soles of your feet to the top of your head.
    The whole body, breathing.
    Resting.
    This is the end of the scan. Stay as long as you like. If you are getting up, roll onto your side first, and go slowly.`),
};
