<resources>
    <string name="no_round_title">No round</string>
    <string name="no_round_message">Start a round in Pipit on your phone.</string>
    <string name="round_in_progress">Round in progress</string>

    <string name="hole_title">Hole %1$d · Par %2$d</string>
    <string name="previous_hole">Previous hole</string>
    <string name="next_hole">Next hole</string>
    <string name="distances">Front %1$d, center %2$d, back %3$d</string>
    <string name="no_distances">No distances for this course</string>
    <string name="plays">Plays %1$d %2$s</string>
    <string name="yards_to_green">Yards to the green</string>
    <string name="meters_to_green">Meters to the green</string>
    <string name="status_denied">From the tee · Location off</string>
    <string name="status_searching">From the tee · Finding GPS</string>
    <string name="status_from_tee">From the tee</string>
    <string name="status_weak">Weak GPS</string>
    <string name="location_denied">Allow precise location to see how far you are from the green.</string>
    <string name="open_settings">Open Settings</string>

    <string name="score">Score</string>
    <string name="strokes">Strokes</string>
    <string name="putts">Putts</string>
    <string name="fewer">Fewer %1$s</string>
    <string name="more">More %1$s</string>
    <string name="finish_on_phone">Finish on your phone</string>
    <string name="not_saved">Not saved. Your watch may be out of space.</string>
    <plurals name="waiting_to_sync">
        <item quantity="one">%1$d hole waiting to sync</item>
        <item quantity="other">%1$d holes waiting to sync</item>
    </plurals>
</resources>
